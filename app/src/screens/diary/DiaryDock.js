import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';

/** Takes the care bar's place on Home until the birth. */
export const DiaryDock = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppButton
      icon="pencil-outline"
      title={t('diary.write')}
      style={styles.dock}
      onPress={() => navigation.navigate('EntryEditor')}
    />
  );
};

const styles = StyleSheet.create({ dock: { margin: SPACE.lg, marginTop: SPACE.sm } });
