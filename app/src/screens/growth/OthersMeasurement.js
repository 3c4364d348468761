import { useTranslation } from 'react-i18next';
import { AppText, Card, DetailsScreen, Row } from '../../components/index.js';
import { GROWTH_LOOK } from '../../constants/handbook.js';
import { useDeletion } from '../../hooks/useDeletion.js';
import { useMemberName } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useGrowthWords } from './useGrowthWords.js';

export const OthersMeasurement = ({ measurement }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGrowthWords();
  const name = useMemberName()(measurement.authorId);
  const deletion = useDeletion('measurement', measurement);

  return (
    <DetailsScreen
      type="measurement"
      record={measurement}
      title={t('records.measurement.name')}
      deletion={deletion}
    >
      <Card>
        <Row
          {...GROWTH_LOOK}
          title={format.facts(...words.figures(measurement))}
          detail={format.date(measurement.date, 'dayWithYear')}
        />
        <AppText variant="detail" tone="muted">
          {t('history.readOnly', { name })}
        </AppText>
      </Card>
    </DetailsScreen>
  );
};
