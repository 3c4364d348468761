import { SYMPTOMS, VISIT_LIMITS } from '@hibinoki/domain';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '../../components/index.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';

/** Chips and free text. Either is enough, so a chip also answers the fault under the text. */
export const SymptomFields = () => {
  const { t } = useTranslation();
  const field = useFieldWords('visit');
  const { clearErrors } = useFormContext();
  const hasChip = useWatch({ name: 'symptomCodes' }).length > 0;
  useEffect(() => {
    if (hasChip) clearErrors('symptoms');
  }, [hasChip, clearErrors]);

  return (
    <>
      <ChoiceField {...field('symptomCodes', SYMPTOMS)} isMultiple />
      <TextField
        {...field('symptoms')}
        multiline
        placeholder={t('visits.symptomsPrompt')}
        limits={VISIT_LIMITS.text}
      />
    </>
  );
};
