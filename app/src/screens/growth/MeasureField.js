import { MEASUREMENT_LIMITS, isInGrams } from '@hibinoki/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/index.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';

/** A weight, height or head figure. A weight's unit shows how the typed number is being read. */
export const MeasureField = ({ name, isOptional }) => {
  const { t } = useTranslation();
  const field = useFieldWords('measurement');
  const text = useWatch({ name });
  const units =
    name === 'weightKg'
      ? { unit: isInGrams(text) ? 'g' : 'kg', hint: t('growth.weightHint') }
      : { unit: 'cm' };

  return (
    <TextField
      {...field(name)}
      {...units}
      isOptional={isOptional}
      limits={MEASUREMENT_LIMITS[name]}
      inputMode="decimal"
    />
  );
};
