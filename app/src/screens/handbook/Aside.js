import { StyleSheet } from 'react-native';
import { AppText } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';

/** A quiet line between cards. */
export const Aside = ({ text }) =>
  Boolean(text) && (
    <AppText variant="detail" tone="muted" style={styles.text}>
      {text}
    </AppText>
  );

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACE.xs } });
