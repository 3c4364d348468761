import { COMMENT_LIMITS, commentFormInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Card, EditorScreen, HistoryLine, RecordGate, TextField } from '../../components/index.js';
import { useDeletion } from '../../hooks/useDeletion.js';
import { useDraftEditor } from '../../hooks/useDraftEditor.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';

const CommentForm = ({ comment }) => {
  const { t } = useTranslation();
  const field = useFieldWords('comment');
  const deletion = useDeletion('comment', comment);
  const editor = useDraftEditor({
    type: 'comment',
    record: comment,
    schema: commentFormInput,
    values: commentFormInput.parse(comment),
  });

  return (
    <EditorScreen title={t('comments.edit')} {...{ editor, deletion }}>
      <Card>
        <TextField {...field('text')} multiline limits={COMMENT_LIMITS} />
      </Card>
      <HistoryLine type="comment" record={comment} onRestore={editor.fill} />
    </EditorScreen>
  );
};

export const CommentEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  return (
    <RecordGate outlasts type="comment" id={route.params.id} title={t('comments.edit')}>
      {(comment) => <CommentForm comment={comment} />}
    </RecordGate>
  );
};
