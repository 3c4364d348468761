import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  CardSlice,
  QueryState,
  ScreenFrame,
  ScreenList,
  SearchBox,
} from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useDiarySearch } from '../../hooks/useDiary.js';
import { EntryRow } from './EntryRow.js';

export const DiarySearchScreen = () => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { query, found, excerpt } = useDiarySearch(typed);
  const outcome =
    found.length > 0 ? t('diary.found', { count: found.length }) : t('diary.notFound');

  return (
    <ScreenFrame hidesSync title={t('diary.search')}>
      <View style={styles.field}>
        <SearchBox autoFocus label={t('diary.searchWords')} value={typed} onChangeText={setTyped} />
      </View>
      <QueryState query={query}>
        {() => (
          <ScreenList
            data={found}
            keyExtractor={({ record }) => record.id}
            keyboardDismissMode="on-drag"
            ListHeaderComponent={
              <AppText variant="detail" tone="muted" aria-live="polite" style={styles.outcome}>
                {typed.trim() ? outcome : t('diary.searchHint')}
              </AppText>
            }
            renderItem={({ item, index }) => (
              <CardSlice isFirst={index === 0} isLast={index === found.length - 1}>
                <EntryRow entry={item.record} text={excerpt(item)} />
              </CardSlice>
            )}
          />
        )}
      </QueryState>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  outcome: { paddingHorizontal: SPACE.xs },
});
