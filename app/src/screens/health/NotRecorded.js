import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';

/** In a CardList, in place of its rows. */
export const NotRecorded = () => {
  const { t } = useTranslation();
  return (
    <AppText tone="muted" style={styles.text}>
      {t('health.notRecorded')}
    </AppText>
  );
};

const styles = StyleSheet.create({ text: { paddingVertical: SPACE.md } });
