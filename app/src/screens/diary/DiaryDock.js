import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton, ScreenFoot } from '../../components/index.js';

/** Takes the care bar's place on Home until the birth. */
export const DiaryDock = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFoot>
      <AppButton
        icon="pencil-outline"
        title={t('diary.write')}
        onPress={() => navigation.navigate('EntryEditor')}
      />
    </ScreenFoot>
  );
};
