import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, QueryState, ScreenList } from '../../components/index.js';
import { DIARY_LOOK } from '../../constants/diary.js';
import { TARGET } from '../../constants/theme.js';
import { useFeed } from '../../hooks/useDiary.js';
import { useUnseen } from '../../hooks/useUnseen.js';
import { EntryCard } from './EntryCard.js';
import { FeedHeader } from './FeedHeader.js';
import { MonthBar } from './MonthBar.js';

const MOSTLY_IN_VIEW = { viewAreaCoveragePercentThreshold: 15 };

/** The entries that a `view`, `{ childId, month, isNewOnly }`, leaves in. */
export const Feed = ({ view, onView, onWrite }) => {
  const { t } = useTranslation();
  const { childId, month, isNewOnly } = view;
  const { unseen, entryIds } = useUnseen();
  const { query, showMore } = useFeed({ childId, month, ids: isNewOnly && entryIds });
  const [topDate, setTopDate] = useState();
  const noteTop = useCallback(
    ({ viewableItems: [top] }) => top && setTopDate(top.item.entry.date),
    [],
  );
  const list = useRef(null);
  useScrollToTop(list);

  const newsOf = ({ id }) =>
    entryIds.includes(id) && (unseen.some((one) => one.id === id) ? 'entry' : 'comment');
  const empty = isNewOnly
    ? {
        title: t('diary.allSeen'),
        hint: t('diary.allSeenHint'),
        action: { title: t('diary.showAll'), onPress: () => onView({}) },
      }
    : {
        title: t('diary.empty'),
        hint: t('diary.emptyHint'),
        action: { title: t('diary.writeFirst'), onPress: onWrite },
      };

  return (
    <QueryState query={query}>
      {(items) => (
        <>
          <MonthBar shownDate={topDate ?? items[0]?.entry.date} {...{ view, onView }} />
          <ScreenList
            ref={list}
            spaced
            data={items}
            keyExtractor={({ entry }) => entry.id}
            initialNumToRender={4}
            windowSize={7}
            renderItem={({ item }) => <EntryCard {...item} news={newsOf(item.entry)} />}
            ListHeaderComponent={<FeedHeader {...{ view, onView, onWrite }} />}
            ListEmptyComponent={<EmptyState {...DIARY_LOOK} {...empty} />}
            ListFooterComponent={<View style={styles.underButton} />}
            viewabilityConfig={MOSTLY_IN_VIEW}
            onViewableItemsChanged={noteTop}
            onEndReached={showMore}
          />
        </>
      )}
    </QueryState>
  );
};

const styles = StyleSheet.create({ underButton: { height: TARGET.care } });
