import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { RoundButton } from './RoundButton.js';

/** Steps through days, weeks or months. `previous` and `next` are `{ label, onPress, disabled }`. */
export const Stepper = ({ title, previous, next }) => (
  <View style={styles.stepper}>
    <RoundButton kind="bare" icon="chevron-left" {...previous} />
    <AppText
      bold
      centered
      role="heading"
      aria-level={2}
      aria-live="polite"
      maxFontSizeMultiplier={1.3}
      style={styles.title}
    >
      {title}
    </AppText>
    <RoundButton kind="bare" icon="chevron-right" {...next} />
  </View>
);

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', margin: -SPACE.sm },
  title: { flex: 1 },
});
