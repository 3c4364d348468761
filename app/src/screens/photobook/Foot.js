import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';

/** Buttons that stay under a scrolling screen, with a line on how things stand. */
export const Foot = ({ note, children }) => (
  <View style={styles.foot}>
    <AppText variant="detail" bold centered aria-live="polite" maxFontSizeMultiplier={1.5}>
      {note}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  foot: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.sm },
});
