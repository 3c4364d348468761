import { dateIn } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily, useMemberName } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';

const LOOKS = {
  draft: { tone: 'amber', icon: 'alert-outline' },
  submitted: { tone: 'amber', icon: 'credit-card-clock-outline' },
  paid: { tone: 'blue', icon: 'credit-card-check-outline' },
  printing: { tone: 'blue', icon: 'printer' },
  shipped: { tone: 'green', icon: 'truck-check' },
  cancelled: { tone: 'muted', icon: 'cancel' },
};

export const OrderRow = ({ order, onPress }) => {
  const { t } = useTranslation();
  const { timeZone } = useFamily();
  const format = useFormat();
  const nameOf = useMemberName();
  const date = format.dateSeenFrom(dateIn(order.createdAt, timeZone), useToday());

  return (
    <Row
      testID="order"
      {...LOOKS[order.status]}
      title={t(`orders.status.${order.status}`)}
      detail={format.facts(date, nameOf(order.userId))}
      onPress={onPress}
    />
  );
};
