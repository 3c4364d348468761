import { StyleSheet, View } from 'react-native';
import { AppText, MemberDisc } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily, useMemberName } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';

/** An entry's date, and its child with their age on that day. */
export function useEntryFacts({ date, childId }) {
  const format = useFormat();
  const today = useToday();
  const child = useFamily().family.children.find(({ id }) => id === childId);
  const who = child && [child.name, format.age(child, date)].filter(Boolean).join(' ');
  return format.facts(format.dateSeenFrom(date, today), who);
}

/** Who wrote it, when and about whom. `aside` sits at the end of the name's line. */
export const EntryHeading = ({ entry, aside }) => {
  const nameOf = useMemberName();
  const facts = useEntryFacts(entry);
  return (
    <View style={styles.heading}>
      <MemberDisc userId={entry.authorId} />
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText bold numberOfLines={2} style={styles.name}>
            {nameOf(entry.authorId)}
          </AppText>
          {aside}
        </View>
        <AppText variant="detail" tone="muted">
          {facts}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  name: { flexGrow: 1, flexBasis: 110 },
});
