import { COMMENT_LIMITS, commentFormInput, lengthOf } from '@hibinoki/domain';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, RoundButton, TextBox, TextCounter } from '../../components/index.js';
import { RADIUS, SHADOW, SPACE } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useDraftEditor } from '../../hooks/useDraftEditor.js';
import { useShares } from '../../hooks/useShares.js';
import { errorText, faultText } from '../../utils/errorText.js';

const COUNTER_FROM = COMMENT_LIMITS.max * 0.8;

/** Only its button sends: Enter makes a new line, or confirms a Japanese conversion. */
export const CommentComposer = ({ entry, onSend }) => {
  const { t } = useTranslation();
  const { card, divider } = useColors();
  const { isShared } = useShares(entry);
  const { form, submit, draft } = useDraftEditor({
    type: 'comment',
    placeId: entry.id,
    schema: commentFormInput,
    values: { entryId: entry.id, text: '' },
  });
  const { field, formState } = useController({ control: form.control, name: 'text' });
  const { errors, isSubmitSuccessful } = formState;
  const fault = errors.root
    ? errorText(t, { code: errors.root.message })
    : errors.text && faultText(t, errors.text.message, COMMENT_LIMITS);

  useEffect(() => {
    if (isSubmitSuccessful) draft.startAfresh();
  });

  return (
    <View style={[styles.composer, { backgroundColor: card, borderColor: divider }]}>
      {isShared && (
        <AppText variant="chip" tone="amber" maxFontSizeMultiplier={1.5}>
          {t('comments.readOutside')}
        </AppText>
      )}
      <View style={styles.line}>
        <View style={styles.box}>
          <TextBox
            multiline
            rows={field.value === '' ? 1 : undefined}
            label={t('comments.write')}
            placeholder={t('records.comment.name')}
            value={field.value}
            hasError={Boolean(fault)}
            style={styles.input}
            onChangeText={field.onChange}
          />
        </View>
        <RoundButton
          kind="filled"
          icon="send"
          label={t('comments.send')}
          disabled={field.value.trim() === ''}
          onPress={() => (onSend(), submit())}
        />
      </View>
      {lengthOf(field.value) >= COUNTER_FROM && (
        <TextCounter text={field.value} {...COMMENT_LIMITS} />
      )}
      {fault && (
        <AppText variant="detail" tone="red" role="alert">
          {fault}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: SPACE.sm + 2,
    gap: SPACE.xs + 2,
    ...SHADOW,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  box: { flex: 1 },
  input: { maxHeight: 120 },
});
