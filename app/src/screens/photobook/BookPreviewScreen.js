import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppButton,
  AppText,
  ButtonRow,
  ScreenFoot,
  ScreenFrame,
  ScreenScroll,
  Touchable,
} from '../../components/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useBookDraft } from '../../hooks/usePhotobook.js';
import { CheckoutFoot } from './CheckoutFoot.js';
import { PagesCard } from './PagesCard.js';
import { Page } from './Spread.js';

export const BookPreviewScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { pages, book, toggle, swap } = useBookDraft();
  const [chosenKey, setChosenKey] = useState(null);
  const chosen = pages.find(({ key }) => key === chosenKey);

  function tap(page) {
    if (!page) return navigation.goBack();
    if (chosen && chosen !== page) swap(chosen, page);
    setChosenKey(chosen ? null : page.key);
  }

  function renderPage(at) {
    const page = pages[at];
    const isChosen = page?.key === chosenKey;
    const content = page
      ? t('photobook.photoFrom', { date: format.date(page.date, 'dayWithYear') })
      : t('photobook.begin');
    return (
      <Touchable
        label={format.facts(t('photobook.page', { number: at + 1 }), content)}
        onPress={() => tap(page)}
      >
        <Page photoKey={page?.key} isChosen={isChosen} />
      </Touchable>
    );
  }

  // The picker goes too, so that "back" leads from the order to the list of orders.
  function showOrder({ id }) {
    const [tabs] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabs, { name: 'Order', params: { id } }] });
  }

  return (
    <ScreenFrame title={t('photobook.preview')}>
      <ScreenScroll>
        <PagesCard renderPage={renderPage}>
          <AppText variant="detail" tone="muted">
            {t('photobook.howToArrange')}
          </AppText>
        </PagesCard>
      </ScreenScroll>
      {chosen ? (
        <ScreenFoot note={t('photobook.swapWith', { number: pages.indexOf(chosen) + 1 })}>
          <ButtonRow>
            <AppButton kind="card" title={t('common.cancel')} onPress={() => setChosenKey(null)} />
            <AppButton
              kind="card"
              tone="red"
              title={t('photobook.takeOut')}
              onPress={() => toggle(chosen)}
            />
          </ButtonRow>
        </ScreenFoot>
      ) : (
        <CheckoutFoot book={book} onOrdered={showOrder} />
      )}
    </ScreenFrame>
  );
};
