import { awaitsPayment, isOrderer, mayDeleteOrder } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  DeleteButton,
  RecordGate,
  ScreenFrame,
  ScreenScroll,
} from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useFamily, useMemberName } from '../../hooks/useFamily.js';
import { useDeleteOrder } from '../../hooks/useOrders.js';
import { CheckoutFoot } from './CheckoutFoot.js';
import { OrderRow } from './OrderRow.js';
import { PagesCard } from './PagesCard.js';
import { Page } from './Spread.js';

const OrderDetails = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useFamily();
  const nameOf = useMemberName();
  const deleteOrder = useDeleteOrder();
  const isUnpaid = awaitsPayment(order);
  const isMine = isOrderer(actor, order);
  const outlook = isUnpaid && !isMine ? 'notMine' : order.status;

  return (
    <ScreenFrame title={t('orders.one')}>
      <ScreenScroll>
        <Card style={styles.summary}>
          <OrderRow order={order} />
          <AppText>{t(`orders.outlook.${outlook}`, { name: nameOf(order.userId) })}</AppText>
          {order.partnerOrderId && (
            <AppText variant="detail" tone="muted" selectable>
              {t('common.labelled', { label: t('orders.number'), value: order.partnerOrderId })}
            </AppText>
          )}
        </Card>
        {mayDeleteOrder(actor, order) && (
          <DeleteButton
            title={t('orders.deletion.title')}
            question={t('orders.deletion.question')}
            message={t('orders.deletion.message')}
            remove={() => deleteOrder(order)}
            onDeleted={() => navigation.goBack()}
          />
        )}
        <PagesCard
          title={t('orders.pages')}
          renderPage={(at) => <Page photoKey={order.photoKeys[at]} />}
        />
      </ScreenScroll>
      {isUnpaid && isMine && <CheckoutFoot book={order} />}
    </ScreenFrame>
  );
};

export const OrderScreen = ({ route }) => {
  const { t } = useTranslation();
  return (
    <RecordGate type="order" id={route.params.id} title={t('orders.one')}>
      {(order) => <OrderDetails order={order} />}
    </RecordGate>
  );
};

const styles = StyleSheet.create({ summary: { paddingTop: SPACE.xs, gap: SPACE.xs } });
