import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/index.js';
import { SPACE, TARGET } from '../../constants/theme.js';
import { DoseWarning } from './DoseWarning.js';
import { InfoButton } from './InfoButton.js';
import { useVaccineWords } from './useVaccineWords.js';

/** A dose's `mark` (an Icon's props), its name and its info button, over any warning and fields. */
export const DoseLine = ({ dose, mark, detail, aside, warning, children, ...touchable }) => {
  const words = useVaccineWords();
  return (
    <View>
      <View style={styles.line}>
        <Touchable style={styles.dose} {...touchable}>
          <Icon {...mark} />
          <View style={styles.words}>
            <View style={styles.title}>
              <AppText style={styles.name}>{words.dose(dose)}</AppText>
              {aside}
            </View>
            {Boolean(detail) && (
              <AppText variant="detail" tone="muted">
                {detail}
              </AppText>
            )}
          </View>
        </Touchable>
        <InfoButton code={dose.vaccineCode} />
      </View>
      {(warning || children) && (
        <View style={styles.under}>
          <DoseWarning warning={warning} />
          {children}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  dose: {
    flex: 1,
    minHeight: TARGET.least,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  words: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  name: { maxWidth: '100%' },
  under: { paddingBottom: SPACE.sm, gap: SPACE.sm },
});
