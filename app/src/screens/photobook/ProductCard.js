import { BOOK } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton, AppText, Banner, Card, Pill } from '../../components/index.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useOffer } from '../../hooks/useOrders.js';
import { useBookDraft, useDiaryPhotos } from '../../hooks/usePhotobook.js';
import { Page, Spread } from './Spread.js';

/** The book lying open at its first pages, or at the diary's newest photos until those are picked. */
const OpenBook = ({ pages }) => {
  const newest = useDiaryPhotos().query.data?.photos ?? [];
  const [left, right] = pages.length > 0 ? pages : newest;
  return (
    <View aria-hidden style={[styles.table, { backgroundColor: useColors().tint.rose }]}>
      <Spread style={styles.book}>
        <Page photoKey={left?.key} />
        <Page photoKey={right?.key} />
      </Spread>
    </View>
  );
};

const Offer = () => {
  const { t } = useTranslation();
  const { price, obstacle, retry } = useOffer();
  if (!price && obstacle) return <Banner text={t(`photobook.noPrice.${obstacle}`)} />;
  if (!price && retry) {
    return (
      <Banner tone="amber" text={t('photobook.noPrice.failed')}>
        <AppButton kind="card" title={t('common.retry')} onPress={retry} />
      </Banner>
    );
  }
  return (
    <View accessible style={styles.price}>
      <AppText variant="figure">{price ? t('photobook.price', price) : '…'}</AppText>
      <AppText variant="detail" tone="muted">
        {t('photobook.priceTerms')}
      </AppText>
    </View>
  );
};

export const ProductCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pages } = useBookDraft();
  const progress = { ...BOOK, picked: pages.length };

  return (
    <Card>
      <OpenBook pages={pages} />
      <AppText variant="title" role="heading" aria-level={2}>
        {t('photobook.pitch')}
      </AppText>
      <View style={styles.facts}>
        {['size', 'pages', 'binding', 'paper', 'print'].map((fact) => (
          <Pill key={fact} tone="muted" text={t(`photobook.facts.${fact}`, BOOK)} />
        ))}
      </View>
      <Offer />
      <AppButton
        title={t(pages.length > 0 ? 'photobook.resume' : 'photobook.begin', progress)}
        onPress={() => navigation.navigate('BookPicker')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  table: { borderRadius: RADIUS.tile, padding: SPACE.xl, alignItems: 'center' },
  book: { width: '100%', maxWidth: 240 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
});
