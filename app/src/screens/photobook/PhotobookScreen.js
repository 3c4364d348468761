import { useTranslation } from 'react-i18next';
import {
  AsideHeading,
  CardList,
  QueryState,
  Row,
  ScreenFrame,
  ScreenRows,
} from '../../components/index.js';
import { useOrders } from '../../hooks/useOrders.js';
import { OrderRow } from './OrderRow.js';
import { ProductCard } from './ProductCard.js';

export const PhotobookScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useOrders();

  return (
    <ScreenFrame title={t('photobook.title')}>
      <QueryState query={query}>
        {(orders) => (
          <ScreenRows
            data={orders}
            ListHeaderComponent={
              <>
                <ProductCard />
                <AsideHeading text={t('orders.title')} />
              </>
            }
            ListEmptyComponent={
              <CardList>
                <Row
                  icon="package-variant"
                  tone="muted"
                  title={t('orders.empty')}
                  detail={t('orders.emptyHint')}
                />
              </CardList>
            }
            renderRow={(order) => (
              <OrderRow
                order={order}
                onPress={() => navigation.navigate('Order', { id: order.id })}
              />
            )}
          />
        )}
      </QueryState>
    </ScreenFrame>
  );
};
