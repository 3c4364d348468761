import { MEDICINE_NAME_LIMITS } from '@hibinoki/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Choice, ChoiceGroup, TextField } from '../../../components/index.js';
import { CARE_LOOK } from '../../../constants/care.js';
import { useRecentMedicines } from '../../../hooks/useCareEvents.js';
import { useToday } from '../../../hooks/useClock.js';
import { useMemberName } from '../../../hooks/useFamily.js';
import { useFieldWords } from '../../../hooks/useFieldWords.js';
import { useFormat } from '../../../hooks/useFormat.js';

const MOST_OFFERED = 6;

/** A new one offers the names used before, and says who last gave that medicine, or else any. */
export const MedicineFields = ({ isNew }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const nameOf = useMemberName();
  const words = useFieldWords('careEvent')('medicineName');
  const { field } = useController({ name: words.name });
  const given = useRecentMedicines();
  const names = [...new Set(given.map(({ medicineName }) => medicineName))].slice(0, MOST_OFFERED);
  const last = given.find(({ medicineName }) => medicineName === field.value.trim()) ?? given[0];

  return (
    <>
      <TextField {...words} limits={MEDICINE_NAME_LIMITS} hint={t('care.medicineHint')} />
      {isNew && last && (
        <>
          <ChoiceGroup label={t('care.givenBefore')}>
            {names.map((name) => (
              <Choice
                key={name}
                title={name}
                isChosen={name === field.value}
                onPress={() => field.onChange(name)}
              />
            ))}
          </ChoiceGroup>
          <Banner
            {...CARE_LOOK.medicine}
            text={t('care.lastGiven', {
              medicine: last.medicineName,
              when: format.moment(last.startAt, today),
              name: nameOf(last.authorId),
            })}
          />
        </>
      )}
    </>
  );
};
