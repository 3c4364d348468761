import { doseTitle } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AppText, CardList, Row } from '../../components/index.js';
import { VACCINE_LOOK } from '../../constants/health.js';
import { useToday } from '../../hooks/useClock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { NotRecorded } from '../health/NotRecorded.js';

export const VaccinationsCard = ({ days }) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return (
    <CardList title={t('doctor.vaccinations')}>
      {days.length === 0 && <NotRecorded />}
      {days.map(({ date, doses }) => (
        <Row key={date} {...VACCINE_LOOK} title={format.relativeDate(date, today)}>
          <AppText>{doses.map((dose) => doseTitle(dose, i18n.language)).join('\n')}</AppText>
        </Row>
      ))}
    </CardList>
  );
};
