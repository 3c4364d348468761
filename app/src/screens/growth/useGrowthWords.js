import { measureText, measuresIn } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';

export function useGrowthWords() {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const figure = (name, value) => measureText(name, value, i18n.language);

  return {
    figure,
    /** All of a record's figures on one line. */
    figures: (record) =>
      format.facts(
        ...measuresIn(record).map((name) => {
          const text = figure(name, record[name]);
          return name === 'headCm' ? t('growth.headOf', { figure: text }) : text;
        }),
      ),
  };
}
