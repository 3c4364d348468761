import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACE } from '../constants/theme.js';
import { errorText } from '../utils/errorText.js';
import { EmptyState } from './EmptyState.js';

// The local copy answers within a frame or two, too soon for a spinner to help.
const SPINNER_DELAY_MS = 300;

const FirstLoad = () => {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />;
};

/** Draws `children(data)`, or the first load, or the failure with a retry. */
export const QueryState = ({ query, children }) => {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <FirstLoad />;
  return (
    <EmptyState
      icon="cloud-alert"
      tone="amber"
      title={t('common.loadFailed')}
      hint={errorText(t, query.error)}
      action={{ title: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
};

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xxl } });
