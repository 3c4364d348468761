import { symptomsAmong } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, SearchBox } from '../../components/index.js';
import { useClinics } from '../../hooks/useClinics.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { FilterChoice } from './FilterChoice.js';

export const NO_FILTER = { words: '', symptom: null, clinicId: null };

/** Offers only the symptoms and clinics that these visits have. */
export const VisitFilters = ({ visits, filter, onChange }) => {
  const { t } = useTranslation();
  const symptoms = useFieldWords('visit')('symptomCodes', symptomsAmong(visits));
  const clinics = useClinics()
    .clinics.filter(({ id }) => visits.some(({ clinicId }) => clinicId === id))
    .map(({ id, name }) => ({ value: id, title: name }));
  const setting = (name) => (value) => onChange({ ...filter, [name]: value });

  return (
    <>
      <SearchBox label={t('visits.search')} value={filter.words} onChangeText={setting('words')} />
      <ChoiceGroup role="group" label={t('visits.filters')}>
        <FilterChoice {...symptoms} value={filter.symptom} onChange={setting('symptom')} />
        <FilterChoice
          label={t('records.clinic.name')}
          options={clinics}
          value={filter.clinicId}
          onChange={setting('clinicId')}
        />
      </ChoiceGroup>
    </>
  );
};
