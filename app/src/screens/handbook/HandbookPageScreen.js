import { sectionsOf } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import {
  Aside,
  Banner,
  CardList,
  ChildLine,
  QueryState,
  ScreenFrame,
  ScreenScroll,
} from '../../components/index.js';
import { useHandbook } from '../../hooks/useHandbook.js';
import { ItemLine } from './ItemLine.js';
import { useHandbookWords } from './useHandbookWords.js';

const Page = ({ page }) => {
  const { t } = useTranslation();
  const words = useHandbookWords();
  const sections = sectionsOf(page);
  return (
    <>
      <Aside text={words.hint(page) ?? words.standing(page)} />
      {sections.map(({ name, items }) => (
        <CardList key={name} title={sections.length > 1 && t(`handbook.sections.${name}`)}>
          {items.map((item) => (
            <ItemLine key={item.id} item={item} />
          ))}
        </CardList>
      ))}
      {page.dueOn && <Aside text={t('handbook.ownPace')} />}
    </>
  );
};

/** Its route takes the page's `id`. */
export const HandbookPageScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const query = useHandbook();
  // The screen may still be open when the family switches to a child who is not born yet.
  const page = query.data?.find(({ id }) => id === params.id);

  return (
    <ScreenFrame title={t(`records.handbookRecord.values.itemId.${params.id}`)}>
      <ScreenScroll>
        <ChildLine />
        <QueryState query={query}>
          {() => (page ? <Page page={page} /> : <Banner text={t('handbook.afterBirth')} />)}
        </QueryState>
      </ScreenScroll>
    </ScreenFrame>
  );
};
