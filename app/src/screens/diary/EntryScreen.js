import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordGate, RoundButton, ScreenFrame } from '../../components/index.js';
import { useRecord } from '../../hooks/useRecords.js';
import { usePrompts } from '../../hooks/useServices.js';
import { usePermission } from '../../hooks/useWrites.js';
import { CommentThread } from './CommentThread.js';
import { EntryBody } from './EntryBody.js';

/** Leaves an entry that is deleted while it is open, whether here, in its editor or elsewhere. */
function useCloseOnDeletion(id, navigation) {
  const { t } = useTranslation();
  const { notify } = usePrompts();
  const entry = useRecord('entry', id).data;
  const isFocused = useIsFocused();
  const shownId = useRef(null);

  useEffect(() => {
    if (entry) shownId.current = id;
    if (entry !== null || shownId.current !== id || !isFocused) return;
    notify(t('diary.deleted'));
    navigation.goBack();
  }, [entry, id, isFocused, navigation, notify, t]);
}

/** Opens by `{ id }` from any screen. */
export const EntryScreen = ({
  navigation,
  route: {
    params: { id },
  },
}) => {
  const { t } = useTranslation();
  const may = usePermission('entry');
  const title = t('tabs.Diary');
  useCloseOnDeletion(id, navigation);

  const edit = (
    <RoundButton
      icon="pencil"
      label={t('diary.edit')}
      onPress={() => navigation.navigate('EntryEditor', { id })}
    />
  );
  return (
    <RecordGate type="entry" id={id} title={title}>
      {(entry) => (
        <ScreenFrame title={title} action={may('update', entry) && edit}>
          <CommentThread key={id} entry={entry} header={<EntryBody entry={entry} />} />
        </ScreenFrame>
      )}
    </RecordGate>
  );
};
