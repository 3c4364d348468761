import { HANDBOOK_EDITION, isAwaited } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Aside,
  Banner,
  CardList,
  ChildLine,
  QueryState,
  Row,
  ScreenFrame,
  ScreenScroll,
} from '../../components/index.js';
import { HANDBOOK_LOOK } from '../../constants/handbook.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useHandbook } from '../../hooks/useHandbook.js';
import { useHandbookWords } from './useHandbookWords.js';

const LOOKS = {
  pregnancy: { icon: 'human-pregnant', tone: 'rose' },
  birth: { icon: 'baby-face-outline', tone: 'rose' },
  stages: HANDBOOK_LOOK,
};
const STILL_TO_COME = { icon: 'book-outline', tone: 'muted' };

const PageList = ({ title, pages }) => {
  const navigation = useNavigation();
  const today = useToday();
  const words = useHandbookWords();
  return (
    <CardList title={title}>
      {pages.map((page) => (
        <Row
          key={page.id}
          {...(page.dueOn > today ? STILL_TO_COME : LOOKS[page.part])}
          title={words.label(page)}
          detail={words.standing(page)}
          onPress={() => navigation.navigate('HandbookPage', { id: page.id })}
        />
      ))}
    </CardList>
  );
};

const Contents = ({ pages }) => {
  const { t } = useTranslation();
  const { child } = useFamily();
  if (!child.birthDate) {
    return (
      <>
        <PageList pages={pages} />
        {isAwaited(child) && <Banner text={t('handbook.afterBirth')} />}
      </>
    );
  }
  return (
    <>
      <PageList title={t('handbook.now')} pages={pages.filter(({ isCurrent }) => isCurrent)} />
      <PageList title={t('handbook.beginnings')} pages={pages.filter(({ dueOn }) => !dueOn)} />
      <PageList title={t('handbook.stages')} pages={pages.filter(({ dueOn }) => dueOn)} />
    </>
  );
};

export const HandbookScreen = () => {
  const { t } = useTranslation();
  const query = useHandbook();
  return (
    <ScreenFrame title={t('handbook.title')}>
      <ScreenScroll>
        <ChildLine />
        <QueryState query={query}>{(pages) => <Contents pages={pages} />}</QueryState>
        <Aside text={t('handbook.edition', { year: HANDBOOK_EDITION })} />
      </ScreenScroll>
    </ScreenFrame>
  );
};
