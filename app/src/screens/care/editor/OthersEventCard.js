import { useTranslation } from 'react-i18next';
import { AppText, Card, Row } from '../../../components/index.js';
import { CARE_LOOK } from '../../../constants/care.js';
import { useToday } from '../../../hooks/useClock.js';
import { useMemberName } from '../../../hooks/useFamily.js';
import { useCareWords } from '../useCareWords.js';

export const OthersEventCard = ({ event }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { headline, times } = useCareWords();
  const name = useMemberName()(event.authorId);

  return (
    <Card>
      <Row {...CARE_LOOK[event.type]} title={headline(event)} detail={times(event, today)} />
      {event.note && <AppText selectable>{event.note}</AppText>}
      <AppText variant="detail" tone="muted">
        {t('history.readOnly', { name })}
      </AppText>
    </Card>
  );
};
