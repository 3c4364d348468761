import { useTranslation } from 'react-i18next';
import { Figure, FigureRow } from '../../components/index.js';
import { useFormat } from '../../hooks/useFormat.js';

export const TotalsRow = ({ totals }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const times = (value) => [{ value, unit: t('care.timesUnit') }];

  return (
    <FigureRow>
      <Figure
        testID="total-feeds"
        tone="amber"
        parts={times(totals.feeds)}
        caption={t('care.totals.feeds')}
        detail={totals.amountMl !== null && t('care.ml', { value: totals.amountMl })}
      />
      <Figure
        testID="total-diapers"
        tone="green"
        parts={times(totals.diapers)}
        caption={t('care.totals.diapers')}
      />
      <Figure
        testID="total-sleep"
        tone="violet"
        parts={format.durationParts(totals.sleepMinutes)}
        caption={t('care.totals.sleep')}
      />
    </FigureRow>
  );
};
