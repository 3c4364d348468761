import { ageOn } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, IconDisc, SyncBadge, Touchable } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { ChildSwitcherDialog } from '../family/index.js';

/** The line under the name. */
function useStanding(child) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  if (child.archived) return t('family.archived');
  if (child.status === 'expected') {
    return t('family.pregnancy.due', { date: format.dateSeenFrom(child.dueDate, today) });
  }
  const lived = ageOn(child.birthDate, today);
  const countsDays = lived?.months >= 1 && lived.months < 12;
  return format.facts(format.age(child, today), countsDays && t('time.dayOfLife', lived));
}

export const ChildCard = () => {
  const { t } = useTranslation();
  const { child } = useFamily();
  const format = useFormat();
  const standing = useStanding(child);
  const [isSwitching, setIsSwitching] = useState(false);

  return (
    <Card style={styles.card}>
      <Touchable
        label={format.facts(child.name, standing, t('family.switchChild'))}
        style={styles.child}
        onPress={() => setIsSwitching(true)}
      >
        <IconDisc name="baby-face-outline" tone="rose" size={52} />
        <View style={styles.words}>
          <View style={styles.name}>
            <AppText
              variant="figure"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
              style={styles.words}
            >
              {child.name}
            </AppText>
            <Icon name="chevron-down" size={20} />
          </View>
          <AppText variant="detail" tone="muted">
            {standing}
          </AppText>
        </View>
      </Touchable>
      <SyncBadge />
      {isSwitching && <ChildSwitcherDialog onDismiss={() => setIsSwitching(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  child: { flexGrow: 1, flexBasis: 190, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flexShrink: 1, minWidth: 0 },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
