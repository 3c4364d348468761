import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { AppText } from './AppText.js';

/** Buttons that stay under a scrolling screen, with any `note` on how things stand. */
export const ScreenFoot = ({ note, children, ...props }) => (
  <View style={styles.foot} {...props}>
    {Boolean(note) && (
      <AppText variant="detail" bold centered aria-live="polite" maxFontSizeMultiplier={1.5}>
        {note}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  foot: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.sm },
});
