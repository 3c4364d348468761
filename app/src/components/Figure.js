import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { AppText } from './AppText.js';

/** A large number over its caption. `parts` is `[{ value, unit }]`, as in 9h 40m. */
export const Figure = ({ parts, tone, caption, detail, ...props }) => (
  <View accessible style={[styles.figure, { borderColor: useColors().divider }]} {...props}>
    <View style={styles.parts}>
      {parts.map(({ value, unit = '' }) => (
        <AppText key={unit} variant="figure" tone={tone}>
          {value}
          <AppText variant="detail" bold tone={tone}>
            {unit}
          </AppText>
        </AppText>
      ))}
    </View>
    <AppText variant="detail" tone="muted" centered>
      {caption}
    </AppText>
    {Boolean(detail) && (
      <AppText variant="chip" tone="muted" centered>
        {detail}
      </AppText>
    )}
  </View>
);

/** Figures side by side. They wrap when the text is large; each line's first rule is clipped. */
export const FigureRow = ({ children }) => (
  <View style={styles.clip}>
    <View style={styles.row}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', marginHorizontal: -SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md, marginLeft: -1 },
  figure: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    alignItems: 'center',
    borderLeftWidth: 1,
    paddingHorizontal: 2,
  },
  parts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 2 },
});
