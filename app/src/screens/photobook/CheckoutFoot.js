import { BOOK } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AppButton, ScreenFoot } from '../../components/index.js';
import { useCheckout, useOffer } from '../../hooks/useOrders.js';

/** The way to pay for a `book`, new or already ordered, or what stands in that way. */
export const CheckoutFoot = ({ book, onOrdered }) => {
  const { t } = useTranslation();
  const { price, obstacle } = useOffer();
  const { checkOut, isBusy } = useCheckout(book, onOrdered);
  const missing = BOOK.pages - book.photoKeys.length;

  const notes = [
    missing > 0 && t('photobook.missing', { ...BOOK, missing }),
    obstacle && t(`photobook.obstacles.${obstacle}`),
    price && t('photobook.total', price),
  ];

  return (
    <ScreenFoot note={notes.find(Boolean)}>
      <AppButton
        icon="open-in-new"
        title={t('photobook.checkOut')}
        disabled={missing > 0 || Boolean(obstacle)}
        isBusy={isBusy}
        onPress={checkOut}
      />
    </ScreenFoot>
  );
};
