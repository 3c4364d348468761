import { CHILD_STATUSES, NAME_LIMITS, SEXES } from '@hibinoki/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, TextField } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';

export const NEW_CHILD = { name: '', status: 'born', birthDate: null, dueDate: null, sex: null };

/** A birth date that was picked before switching to "expected" is hidden, and so is not sent. */
export const asShown = (child) => (child.status === 'born' ? child : { ...child, birthDate: null });

/** `prefix` is where the child sits in a larger form. */
export const ChildFields = ({ prefix = '' }) => {
  const { t } = useTranslation();
  const today = useToday();
  const words = useFieldWords('child');
  const field = (name, values) => ({ ...words(name, values), name: prefix + name });
  const isBorn = useWatch({ name: `${prefix}status` }) === 'born';

  return (
    <>
      <TextField {...field('name')} hint={t('family.childNameHint')} limits={NAME_LIMITS} />
      <ChoiceField {...field('status', CHILD_STATUSES)} />
      {isBorn && <DateField {...field('birthDate')} max={today} />}
      {!isBorn && <DateField {...field('dueDate')} />}
      <ChoiceField {...field('sex', SEXES)} isOptional />
    </>
  );
};
