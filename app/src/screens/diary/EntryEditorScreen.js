import { ENTRY_LIMITS, entryFormInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  ChoiceField,
  DateField,
  EditorScreen,
  HistoryLine,
  PhotosField,
  RecordGate,
  TextField,
} from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useDeletion } from '../../hooks/useDeletion.js';
import { useDraftEditor } from '../../hooks/useDraftEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';

const EntryForm = ({ entry, childId }) => {
  const { t } = useTranslation();
  const { family, child } = useFamily();
  const today = useToday();
  const field = useFieldWords('entry');
  const deletion = useDeletion('entry', entry);
  const editor = useDraftEditor({
    type: 'entry',
    record: entry,
    placeId: family.id,
    schema: entryFormInput,
    values: entryFormInput.parse(entry ?? { childId: childId ?? child.id, date: today }),
  });
  const children = family.children.map(({ id, name }) => ({ value: id, title: name }));
  // A draft may be about a child who has since been deleted.
  const hasChoice = children.some(({ value }) => value !== editor.form.getValues('childId'));

  return (
    <EditorScreen title={t(entry ? 'diary.edit' : 'diary.write')} {...{ editor, deletion }}>
      <Card>
        {!entry && hasChoice && (
          <ChoiceField name="childId" label={t('diary.about')} options={children} />
        )}
        <DateField {...field('date')} max={today} />
        <TextField
          {...field('text')}
          multiline
          placeholder={t('diary.textPrompt')}
          limits={ENTRY_LIMITS.text}
          style={styles.text}
        />
      </Card>
      <Card>
        <PhotosField {...field('photoKeys')} purpose="diary" limits={ENTRY_LIMITS.photoKeys} />
      </Card>
      {entry && <HistoryLine type="entry" record={entry} onRestore={editor.fill} />}
    </EditorScreen>
  );
};

/** Edits the entry `{ id }`, or writes a new one about `{ childId }` or else the open child. */
export const EntryEditorScreen = ({ route: { params: { id, childId } = {} } }) => {
  const { t } = useTranslation();
  if (!id) return <EntryForm childId={childId} />;
  return (
    <RecordGate outlasts type="entry" id={id} title={t('diary.edit')}>
      {(entry) => <EntryForm entry={entry} />}
    </RecordGate>
  );
};

const styles = StyleSheet.create({ text: { minHeight: 168 } });
