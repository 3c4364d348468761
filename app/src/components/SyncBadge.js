import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE, TARGET } from '../constants/theme.js';
import { useSyncStatus } from '../hooks/useOutbox.js';
import { Pill } from './Pill.js';
import { Touchable } from './Touchable.js';

const LOOKS = {
  refused: { tone: 'red', icon: 'alert-circle-outline' },
  unsent: { tone: 'amber', icon: 'cloud-off-outline' },
  offline: { tone: 'muted', icon: 'cloud-off-outline' },
  catchingUp: { tone: 'blue', icon: 'cloud-download-outline' },
};

/** How many writes are unsent or refused. It opens the list of them, and hides when all is well. */
export const SyncBadge = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statuses = useSyncStatus();
  if (statuses.length === 0) return null;

  return (
    <Touchable style={styles.badge} onPress={() => navigation.navigate('Outbox')}>
      {statuses.map(({ state, count }) => (
        <Pill key={state} {...LOOKS[state]} text={t(`sync.status.${state}`, { count })} />
      ))}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  badge: {
    minHeight: TARGET.least,
    maxWidth: '100%',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
});
