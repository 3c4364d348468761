import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  DeleteButton,
  HistoryLine,
  Row,
  ScreenFrame,
  ScreenScroll,
} from '../../components/index.js';
import { GROWTH_LOOK } from '../../constants/handbook.js';
import { useDeletion } from '../../hooks/useDeletion.js';
import { useMemberName } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useGrowthWords } from './useGrowthWords.js';

export const OthersMeasurement = ({ measurement }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useGrowthWords();
  const name = useMemberName()(measurement.authorId);
  const deletion = useDeletion('measurement', measurement);

  return (
    <ScreenFrame title={t('records.measurement.name')}>
      <ScreenScroll>
        <Card>
          <Row
            {...GROWTH_LOOK}
            title={format.facts(...words.figures(measurement))}
            detail={format.date(measurement.date, 'dayWithYear')}
          />
          <AppText variant="detail" tone="muted">
            {t('growth.readOnly', { name })}
          </AppText>
        </Card>
        <HistoryLine type="measurement" record={measurement} />
        {deletion && <DeleteButton {...deletion} onDeleted={navigation.goBack} />}
      </ScreenScroll>
    </ScreenFrame>
  );
};
