import { useTranslation } from 'react-i18next';
import { CardList, QueryState, Row } from '../../components/index.js';
import { DIARY_LOOK } from '../../constants/diary.js';
import { useFeed } from '../../hooks/useDiary.js';
import { useFamily } from '../../hooks/useFamily.js';
import { EntryRow } from './EntryRow.js';

const SHOWN = 3;

export const LatestEntriesCard = () => {
  const { t } = useTranslation();
  const { query } = useFeed({ childId: useFamily().child.id });
  return (
    <QueryState query={query}>
      {(feed) => (
        <CardList title={t('diary.latest')}>
          {feed.slice(0, SHOWN).map(({ entry }) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
          {feed.length === 0 && (
            <Row {...DIARY_LOOK} title={t('diary.empty')} detail={t('diary.emptyHint')} />
          )}
        </CardList>
      )}
    </QueryState>
  );
};
