import { MEASUREMENT_LIMITS, MEASURE_UNITS, inGrams, isInGrams } from '@hibinoki/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/index.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';

/** A weight, height or head figure. A weight's unit shows how the typed number is being read. */
export const MeasureField = ({ name, isOptional }) => {
  const { t } = useTranslation();
  const field = useFieldWords('measurement');
  const text = useWatch({ name });
  const isWeight = name === 'weightKg';
  const limits = MEASUREMENT_LIMITS[name];
  const reading =
    isWeight && isInGrams(text)
      ? { unit: 'g', limits: { min: inGrams(limits.min), max: inGrams(limits.max) } }
      : { unit: MEASURE_UNITS[name], limits };

  return (
    <TextField
      {...field(name)}
      {...reading}
      isOptional={isOptional}
      hint={isWeight && t('growth.weightHint')}
      inputMode="decimal"
    />
  );
};
