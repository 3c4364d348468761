import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  CardList,
  CardSlice,
  QueryState,
  Row,
  ScreenFrame,
  ScreenList,
} from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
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
          <ScreenList
            data={orders}
            ListHeaderComponent={
              <>
                <ProductCard />
                <AppText bold role="heading" aria-level={2} style={styles.heading}>
                  {t('orders.title')}
                </AppText>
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
            renderItem={({ item, index }) => (
              <CardSlice isFirst={index === 0} isLast={index === orders.length - 1}>
                <OrderRow
                  order={item}
                  onPress={() => navigation.navigate('Order', { id: item.id })}
                />
              </CardSlice>
            )}
          />
        )}
      </QueryState>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({ heading: { marginTop: SPACE.sm, paddingHorizontal: SPACE.xs } });
