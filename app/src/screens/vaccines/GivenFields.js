import { LOT_LIMITS, productsFor } from '@hibinoki/domain';
import { useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, TextField } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { useDoseRecords } from '../../hooks/useVaccinations.js';
import { DoseChecklist } from './DoseChecklist.js';
import { useVaccineWords } from './useVaccineWords.js';

export const forEachDose = (doses, value) =>
  Object.fromEntries(doses.map(({ key }) => [key, value]));

export const DoneOnField = (frame) => {
  const field = useFieldWords('dose');
  return (
    <DateField {...field('doneOn')} min={useFamily().child.birthDate} max={useToday()} {...frame} />
  );
};

export const LotField = (props) => (
  <TextField
    limits={LOT_LIMITS}
    autoCapitalize="characters"
    autoComplete="off"
    autoCorrect={false}
    {...props}
  />
);

export const ProductField = ({ name, codes }) => {
  const { t } = useTranslation();
  const options = useVaccineWords().products(codes);
  const { setError, clearErrors } = useFormContext();
  const isUnanswered = useController({ name }).fieldState.invalid;

  // In a long list the question may be out of sight, so the Save button says what it waits for.
  useEffect(() => {
    if (!isUnanswered) return;
    setError('root', { message: 'whichProduct' });
    return () => clearErrors('root');
  }, [isUnanswered, setError, clearErrors]);

  return <ChoiceField name={name} label={t('vaccines.whichProduct')} options={options} />;
};

export const GivenChecklist = (props) => {
  const { t } = useTranslation();
  const { child, records } = useDoseRecords();
  const fieldsOf = (dose) => {
    const codes = productsFor(child, records, dose);
    return codes.length > 1 && <ProductField name={`products.${dose.key}`} codes={codes} />;
  };
  return (
    <DoseChecklist label={t('vaccines.given')} dateName="doneOn" fieldsOf={fieldsOf} {...props} />
  );
};
