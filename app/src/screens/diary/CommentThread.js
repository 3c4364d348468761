import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GiftedChat, disableMaintenanceNotice } from 'react-native-gifted-chat';
import { Aside, AsideHeading } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useReading } from '../../hooks/useUnseen.js';
import { CommentBubble } from './CommentBubble.js';
import { CommentComposer } from './CommentComposer.js';

disableMaintenanceNotice();

// Without a `createdAt` the chat draws no day lines, which would follow the phone's clock rather
// than the family's. Each bubble gives its own date.
const toMessage = (comment) => ({ _id: comment.id, user: { _id: comment.authorId }, comment });

/** An entry's comments under its `header`, oldest first, with the composer above the keyboard. */
export const CommentThread = ({ entry, header }) => {
  const { t } = useTranslation();
  const { userId } = useFamily();
  const comments = useRecords({ type: 'comment', parentId: entry.id }).data;
  const newIds = useReading(entry.id);
  const list = useRef(null);
  const count = comments?.length;

  // One's own comment is followed to the end, once the list has grown to hold it.
  const countAtSend = useRef(Infinity);
  const followOwnComment = (_width, offset) => {
    if (count <= countAtSend.current) return;
    countAtSend.current = Infinity;
    list.current.scrollToOffset({ offset });
  };

  const heading = (
    <>
      {header}
      {count > 0 ? (
        <AsideHeading text={t('comments.count', { count })} style={styles.count} />
      ) : (
        <Aside text={t('comments.none')} style={styles.count} />
      )}
    </>
  );

  return (
    comments && (
      <GiftedChat
        messages={comments.map(toMessage)}
        user={{ _id: userId }}
        isInverted={false}
        isDayAnimationEnabled={false}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{
          behavior: 'padding',
          automaticOffset: true,
          keyboardVerticalOffset: 0,
        }}
        listProps={{
          // Ours in place of the chat's, which would scroll away from a reader as a comment arrives.
          ref: list,
          ListHeaderComponent: heading,
          initialNumToRender: 50,
          contentContainerStyle: styles.content,
          onContentSizeChange: followOwnComment,
        }}
        renderFooter={() => null}
        renderMessage={({ currentMessage: { comment }, position }) => (
          <CommentBubble
            comment={comment}
            isOwn={position === 'right'}
            isNew={newIds.includes(comment.id)}
          />
        )}
        renderInputToolbar={() => (
          <CommentComposer entry={entry} onSend={() => (countAtSend.current = count)} />
        )}
      />
    )
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  count: { marginTop: SPACE.lg },
});
