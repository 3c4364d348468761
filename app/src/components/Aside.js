import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { AppText } from './AppText.js';

/** A quiet line between cards. */
export const Aside = ({ text, style, ...props }) =>
  Boolean(text) && (
    <AppText variant="detail" tone="muted" style={[styles.text, style]} {...props}>
      {text}
    </AppText>
  );

/** A heading between cards. */
export const AsideHeading = (props) => (
  <Aside variant="body" tone="ink" bold role="heading" aria-level={2} {...props} />
);

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACE.xs } });
