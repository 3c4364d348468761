import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/index.js';
import { DIARY_LOOK } from '../../constants/diary.js';
import { useMemberName } from '../../hooks/useFamily.js';
import { useUnseen } from '../../hooks/useUnseen.js';
import { Excerpt } from './EntryRow.js';

/** The entry or comment that arrived last, until it is read. */
export function useDiaryNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nameOf = useMemberName();
  const { unseen, entryIds } = useUnseen();
  const count = entryIds.length;

  return unseen.slice(0, 1).map(({ id, entryId, authorId, text, photoKeys }) => ({
    key: 'diary',
    ...DIARY_LOOK,
    title: t(id === entryId ? 'diary.newEntryBy' : 'diary.newCommentBy', {
      name: nameOf(authorId),
    }),
    children: <Excerpt {...{ text, photoKeys }} />,
    aside: (
      <Pill tone="rose" text={count > 1 ? t('diary.newCount', { count }) : t('diary.news.entry')} />
    ),
    onPress: () => navigation.navigate('Entry', { id: entryId }),
  }));
}
