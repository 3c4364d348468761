import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { AppButton } from './AppButton.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { IconDisc } from './Icon.js';

/** Says why there is nothing here, and what to do. `action` is an AppButton's props. */
export const EmptyState = ({ icon, tone, title, hint, action }) => (
  <View style={styles.middle}>
    <Card style={styles.card}>
      <IconDisc name={icon} tone={tone} size={72} />
      <AppText variant="title" centered role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText tone="muted" centered>
        {hint}
      </AppText>
      {action && <AppButton style={styles.action} {...action} />}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  card: { alignItems: 'center', padding: SPACE.xxl, gap: SPACE.sm },
  action: { alignSelf: 'stretch', marginTop: SPACE.sm },
});
