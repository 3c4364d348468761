import { measureText, measuresIn } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';

export function useGrowthWords() {
  const { t, i18n } = useTranslation();
  const figure = (name, value) => measureText(name, value, i18n.language);

  return {
    figure,
    /** Each figure that a record holds. The head is named, since it shares the height's unit. */
    figures: (record) =>
      measuresIn(record).map((name) => {
        const text = figure(name, record[name]);
        return name === 'headCm' ? t('growth.headOf', { figure: text }) : text;
      }),
  };
}
