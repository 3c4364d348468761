import { BOOK } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import {
  AppButton,
  EmptyState,
  QueryState,
  ScreenFoot,
  ScreenFrame,
  ScreenScroll,
} from '../../components/index.js';
import { DIARY_LOOK } from '../../constants/diary.js';
import { useBookDraft, useDiaryPhotos } from '../../hooks/usePhotobook.js';
import { usePrompts } from '../../hooks/useServices.js';
import { PickerGrid } from './PickerGrid.js';

export const BookPickerScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { notify } = usePrompts();
  const { query, showMore } = useDiaryPhotos();
  const { book, toggle } = useBookDraft();
  const picked = book.photoKeys.length;
  const missing = BOOK.pages - picked;

  function tap(photo) {
    const fits = missing > 0 || book.photoKeys.includes(photo.key);
    const refusal = photo.fault || (!fits && 'bookFull');
    if (refusal) notify(t(`photobook.refusals.${refusal}`, BOOK));
    else toggle(photo);
  }

  const empty = (
    <ScreenScroll>
      <EmptyState
        {...DIARY_LOOK}
        title={t('photobook.noPhotos')}
        hint={t('photobook.noPhotosHint', BOOK)}
        action={{ title: t('diary.write'), onPress: () => navigation.navigate('EntryEditor') }}
      />
    </ScreenScroll>
  );

  return (
    <ScreenFrame title={t('photobook.begin')}>
      <QueryState query={query}>
        {({ photos, hasMore }) =>
          photos.length === 0 && !hasMore ? (
            empty
          ) : (
            <>
              <PickerGrid
                photos={photos}
                pickedKeys={book.photoKeys}
                onTap={tap}
                onEndReached={showMore}
              />
              <ScreenFoot
                note={t(missing ? 'photobook.missing' : 'photobook.full', { ...BOOK, missing })}
              >
                <AppButton
                  title={t('photobook.preview')}
                  disabled={picked === 0}
                  onPress={() => navigation.navigate('BookPreview')}
                />
              </ScreenFoot>
            </>
          )
        }
      </QueryState>
    </ScreenFrame>
  );
};
