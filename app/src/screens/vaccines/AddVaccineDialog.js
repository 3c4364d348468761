import { dosesToAdd, vaccineOf } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppDialog, Row } from '../../components/index.js';
import { VACCINE_LOOK } from '../../constants/health.js';
import { useToday } from '../../hooks/useClock.js';
import { useDoseRecords } from '../../hooks/useVaccinations.js';
import { CopyRow } from './CopyRow.js';
import { DoseDialog } from './DoseDialog.js';
import { useVaccineWords } from './useVaccineWords.js';

export const AddVaccineDialog = ({ onDismiss }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child, records } = useDoseRecords();
  const today = useToday();
  const words = useVaccineWords();
  const [chosen, setChosen] = useState(null);
  if (chosen) return <DoseDialog dose={chosen} onDismiss={onDismiss} />;

  const open = (screen) => () => {
    onDismiss();
    navigation.navigate(screen);
  };

  return (
    <AppDialog title={t('vaccines.add.title')} onDismiss={onDismiss}>
      <View>
        <CopyRow onPress={open('CopyDoses')} />
        {dosesToAdd(child, records, today).map((dose) => (
          <Row
            key={dose.key}
            {...VACCINE_LOOK}
            title={words.dose(dose)}
            detail={t(`vaccines.categories.${vaccineOf(dose.vaccineCode)?.category ?? 'custom'}`)}
            onPress={() => setChosen(dose)}
          />
        ))}
        <Row
          icon="pencil-outline"
          tone="violet"
          title={t('vaccines.add.custom')}
          onPress={open('CustomVaccine')}
        />
      </View>
    </AppDialog>
  );
};
