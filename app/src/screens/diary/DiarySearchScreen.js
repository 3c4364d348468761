import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Aside, QueryState, ScreenFrame, ScreenRows, SearchBox } from '../../components/index.js';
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
          <ScreenRows
            data={found}
            keyExtractor={({ record }) => record.id}
            keyboardDismissMode="on-drag"
            ListHeaderComponent={
              <Aside aria-live="polite" text={typed.trim() ? outcome : t('diary.searchHint')} />
            }
            renderRow={(match) => <EntryRow entry={match.record} text={excerpt(match)} />}
          />
        )}
      </QueryState>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
