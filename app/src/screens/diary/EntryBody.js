import { StyleSheet, View } from 'react-native';
import { AppText, Card, DeleteButton, HistoryLine, PhotoMosaic } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useDeletion } from '../../hooks/useDeletion.js';
import { usePermission, useWrites } from '../../hooks/useWrites.js';
import { EntryHeading } from './EntryHeading.js';
import { EntryShares } from './EntryShares.js';

/** All of an entry that stands above its comments. */
export const EntryBody = ({ entry }) => {
  const writes = useWrites('entry');
  const may = usePermission('entry');
  const attempt = useAttempt();
  const deletion = useDeletion('entry', entry);
  const lastEdit = entry.history.at(-1);
  // Sent as if it had not seen the winning edit, so that those words are kept in their turn.
  const restore = (values) =>
    attempt(() => writes.update({ ...entry, version: lastEdit.version - 1 }, values));

  return (
    <View style={styles.body}>
      <Card>
        <EntryHeading
          entry={entry}
          aside={
            deletion && (
              <View style={styles.corner}>
                <DeleteButton isIcon {...deletion} />
              </View>
            )
          }
        />
        {Boolean(entry.text) && <AppText selectable>{entry.text.trimEnd()}</AppText>}
        <PhotoMosaic keys={entry.photoKeys} purpose="diary" />
        <EntryShares entry={entry} />
      </Card>
      {lastEdit && (
        <HistoryLine
          type="entry"
          record={{ ...entry, history: [lastEdit] }}
          onRestore={may('update', entry) && restore}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  body: { gap: SPACE.md },
  corner: { margin: -SPACE.sm - 2 },
});
