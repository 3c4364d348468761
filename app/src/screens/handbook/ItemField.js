import { CHECK_RESULTS, HANDBOOK_LIMITS, STOOL_COLOURS } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField, TimeField } from '../../components/index.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { MeasureField } from '../growth/index.js';

/** One of the fields that an item takes after its date. */
export const ItemField = ({ name }) => {
  const { t } = useTranslation();
  const words = useFieldWords('handbookRecord');
  const field = (codes) => ({
    ...words(name, codes),
    isOptional: true,
    limits: HANDBOOK_LIMITS[name],
  });

  switch (name) {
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
      return <TextField {...field()} unit={t('handbook.weeks')} inputMode="numeric" />;
    case 'gestationDays':
      return (
        <TextField
          {...field()}
          unit={t('handbook.days')}
          hint={t('handbook.daysHint')}
          inputMode="numeric"
        />
      );
    case 'place':
      return <TextField {...field()} />;
    case 'note':
      return <TextField {...field()} multiline />;
    default:
      return <MeasureField name={name} isOptional />;
  }
};
