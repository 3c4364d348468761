import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, DeleteButton, MemberDisc, Pill, RoundButton } from '../../components/index.js';
import { RADIUS, SHADOW, SPACE } from '../../constants/theme.js';
import { useToday } from '../../hooks/useClock.js';
import { useColors } from '../../hooks/useColors.js';
import { useDeletion } from '../../hooks/useDeletion.js';
import { useMemberName } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';

export const CommentBubble = ({ comment, isOwn, isNew }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { card, tint } = useColors();
  const format = useFormat();
  const today = useToday();
  const nameOf = useMemberName();
  const deletion = useDeletion('comment', comment);
  const look = isOwn
    ? [styles.own, { backgroundColor: tint.blue }]
    : [styles.theirs, { backgroundColor: card }];

  return (
    <View testID="comment" style={[styles.row, isOwn && styles.ownRow]}>
      {isOwn ? (
        <RoundButton
          kind="bare"
          tone="muted"
          icon="pencil-outline"
          label={t('comments.edit')}
          onPress={() => navigation.navigate('CommentEditor', { id: comment.id })}
        />
      ) : (
        <MemberDisc userId={comment.authorId} size={36} />
      )}
      <View style={[styles.bubble, look]}>
        <View style={styles.signature}>
          <AppText variant="detail" bold numberOfLines={2} style={styles.shrinking}>
            {nameOf(comment.authorId)}
          </AppText>
          <AppText variant="chip" tone="muted" style={styles.shrinking}>
            {format.facts(
              comment.version === 0 ? t('sync.waiting') : format.moment(comment.createdAt, today),
              comment.history.length > 0 && t('comments.edited'),
            )}
          </AppText>
          {isNew && <Pill tone="rose" text={t('diary.news.entry')} />}
        </View>
        <AppText selectable>{comment.text.trimEnd()}</AppText>
      </View>
      {!isOwn && deletion && <DeleteButton isIcon {...deletion} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { marginTop: SPACE.md, flexDirection: 'row', alignItems: 'flex-start' },
  ownRow: { justifyContent: 'flex-end' },
  bubble: {
    flexShrink: 1,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm + 2,
    gap: 2,
    ...SHADOW,
  },
  own: { borderTopRightRadius: SPACE.xs },
  theirs: { borderTopLeftRadius: SPACE.xs, marginLeft: SPACE.sm },
  signature: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  shrinking: { maxWidth: '100%' },
});
