import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  CardSlice,
  QueryState,
  RoundButton,
  ScreenFrame,
  ScreenList,
  TextBox,
} from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useDiarySearch } from '../../hooks/useDiary.js';
import { EntryRow } from './EntryRow.js';

export const DiarySearchScreen = () => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { query, found, excerpt } = useDiarySearch(typed);
  const label = t('diary.searchWords');
  const outcome =
    found.length > 0 ? t('diary.found', { count: found.length }) : t('diary.notFound');

  return (
    <ScreenFrame hidesSync title={t('diary.search')}>
      <View style={styles.field}>
        <TextBox
          isPill
          autoFocus
          label={label}
          placeholder={label}
          enterKeyHint="search"
          value={typed}
          onChangeText={setTyped}
        >
          {typed !== '' && (
            <RoundButton
              kind="bare"
              tone="muted"
              icon="close"
              label={t('common.clear', { label })}
              onPress={() => setTyped('')}
            />
          )}
        </TextBox>
      </View>
      <QueryState query={query}>
        {() => (
          <ScreenList
            data={found}
            keyExtractor={({ entry }) => entry.id}
            keyboardDismissMode="on-drag"
            ListHeaderComponent={
              <AppText variant="detail" tone="muted" aria-live="polite" style={styles.outcome}>
                {typed.trim() ? outcome : t('diary.searchHint')}
              </AppText>
            }
            renderItem={({ item, index }) => (
              <CardSlice isFirst={index === 0} isLast={index === found.length - 1}>
                <EntryRow entry={item.entry} text={excerpt(item)} />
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
