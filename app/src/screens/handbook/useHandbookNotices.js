import { isAwaited, takesPrompts } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HANDBOOK_LOOK } from '../../constants/handbook.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useHandbook } from '../../hooks/useHandbook.js';
import { useHandbookWords } from './useHandbookWords.js';

/** For Home: what is due on the current page, or the pregnancy's pages before the birth. */
export function useHandbookNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useFamily();
  const { data: pages = [] } = useHandbook();
  const words = useHandbookWords();

  const row = (page, detail) => ({
    ...HANDBOOK_LOOK,
    key: `handbook/${page.id}`,
    title: t('handbook.notice.title', { page: words.label(page) }),
    detail,
    onPress: () => navigation.navigate('HandbookPage', { id: page.id }),
  });

  if (isAwaited(child)) {
    return pages.map((page) => row(page, words.standing(page) || t('handbook.notice.blank')));
  }
  return pages
    .filter(({ isCurrent, toRecord }) => isCurrent && toRecord > 0 && takesPrompts(child))
    .map((page) => row(page, t('handbook.notice.toRecord', { count: page.toRecord })));
}
