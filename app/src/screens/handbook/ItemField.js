import { CHECK_RESULTS, HANDBOOK_LIMITS, STOOL_COLOURS } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AgeDateField } from '../../components/fields/AgeDateField.js';
import { ChoiceField, TextField, TimeField } from '../../components/index.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { MeasureField } from '../growth/index.js';

/** One of the fields that an item of this `kind` takes. */
export const ItemField = ({ name, kind }) => {
  const { t } = useTranslation();
  const words = useFieldWords('handbookRecord');
  const field = (codes) => ({
    ...words(name, codes),
    isOptional: true,
    limits: HANDBOOK_LIMITS[name],
  });

  switch (name) {
    case 'achievedOn':
      return <AgeDateField {...field()} label={t(`handbook.dateOf.${kind}`)} />;
    case 'answer':
      return <ChoiceField {...field([true, false])} />;
    case 'result':
      return <ChoiceField {...field(CHECK_RESULTS)} />;
    case 'stoolColour': {
      const options = STOOL_COLOURS.map((value) => ({ value, title: String(value) }));
      return <ChoiceField {...field()} options={options} hint={t('handbook.stoolHint')} />;
    }
    case 'birthTime':
      return <TimeField {...field()} />;
    case 'gestationWeeks':
    case 'gestationDays':
      return <TextField {...field()} unit={t(`handbook.units.${name}`)} inputMode="numeric" />;
    case 'place':
      return <TextField {...field()} />;
    case 'note':
      return <TextField {...field()} multiline />;
    default:
      return <MeasureField name={name} isOptional />;
  }
};
