import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/index.js';
import { SPACE, TARGET } from '../../constants/theme.js';
import { useFamily } from '../../hooks/useFamily.js';
import { AdviceBanner } from './AdviceBanner.js';
import { useHandbookWords } from './useHandbookWords.js';

// Before and after it is recorded. An answer or a note is no achievement, so it gets no tick.
const TICKS = ['circle-outline', 'check-circle'];
const ANSWERS = ['message-question-outline', 'message-text'];
const MARKS = {
  habit: ANSWERS,
  concern: ANSWERS,
  stool: ANSWERS,
  text: ['pencil-outline', 'pencil'],
};

/** An item on its page, over what is recorded for it. */
export const ItemLine = ({ item }) => {
  const navigation = useNavigation();
  const childId = useFamily().child.id;
  const words = useHandbookWords();
  const { id: itemId, kind, record, isRecorded } = item;
  const [blank, filled] = MARKS[kind] ?? TICKS;
  const lines = record ? [words.gist(record), record.note].filter(Boolean) : [];

  return (
    <Touchable
      style={styles.item}
      onPress={() => navigation.navigate('HandbookEditor', { childId, itemId })}
    >
      <View style={styles.line}>
        <Icon name={isRecorded ? filled : blank} tone={isRecorded ? 'green' : 'border'} />
        <View style={styles.words}>
          <AppText>{words.label(item)}</AppText>
          {lines.map((line, at) => (
            <AppText key={at} variant="detail" tone="muted" numberOfLines={4}>
              {line}
            </AppText>
          ))}
        </View>
        <Icon name="chevron-right" tone="muted" />
      </View>
      {record && <AdviceBanner item={item} values={record} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  item: { minHeight: TARGET.usual, paddingVertical: SPACE.md, gap: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
