import { MAIL_CODE, mailCodeInput } from '@hibinoki/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppButton, AppText, Banner, Card, EditorScreen } from '../../components/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useOneAtATime } from '../../hooks/useOneAtATime.js';
import { useProfile } from '../../hooks/useProfile.js';
import { usePrompts } from '../../hooks/useServices.js';
import { MailCodeField } from '../welcome/AccountFields.js';

export const ConfirmEmailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { notify } = usePrompts();
  const attempt = useAttempt();
  const { user, update, sendCode, confirmEmail } = useProfile();
  const sending = useMutation({ mutationFn: sendCode });
  const send = useOneAtATime(() => attempt(sending.mutateAsync));
  const editor = useEditor({
    schema: mailCodeInput,
    values: { code: '' },
    async save(input) {
      // First, because a code works only once.
      if (route.params?.turnsMailOn) await update({ reminderMail: true });
      await confirmEmail(input);
      notify(t('reminders.confirm.done'));
    },
  });

  return (
    <EditorScreen
      title={t('reminders.confirm.title')}
      editor={editor}
      button={{ title: t('reminders.confirm.action') }}
    >
      <Card>
        <AppText tone="muted">{t('reminders.confirm.how', MAIL_CODE)}</AppText>
        <AppText bold>{user.email}</AppText>
        <AppButton
          kind="tinted"
          icon="email-outline"
          title={sending.isSuccess ? t('reminders.confirm.sendAgain') : t('reminders.confirm.send')}
          isBusy={sending.isPending}
          onPress={send}
        />
        {sending.isSuccess && (
          <Banner tone="green" icon="check" text={t('reminders.confirm.sent', MAIL_CODE)} />
        )}
        <MailCodeField onSubmitEditing={editor.submit} />
      </Card>
    </EditorScreen>
  );
};
