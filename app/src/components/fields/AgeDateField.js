import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { DateField } from './DateFields.js';

/** A day up to today, over the open child's age on it, which gives a wrong year away. */
export const AgeDateField = ({ hint, ...field }) => {
  const { t } = useTranslation();
  const { child } = useFamily();
  const format = useFormat();
  const date = useWatch({ name: field.name });
  const age = date && (format.age(child, date) ?? t('time.beforeTheBirth'));
  return <DateField max={useToday()} hint={format.facts(age, hint) || undefined} {...field} />;
};
