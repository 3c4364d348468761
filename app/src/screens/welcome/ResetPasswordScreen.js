import { MAIL_CODE, passwordResetInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AppButton, AppText, Card, FormScreen } from '../../components/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useAuth } from '../../hooks/useAuth.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useOneAtATime } from '../../hooks/useOneAtATime.js';
import { usePrompts } from '../../hooks/useServices.js';
import { MailCodeField, NewPasswordField, leadingTo } from './AccountFields.js';

export const ResetPasswordScreen = ({ route }) => {
  const { t } = useTranslation();
  const { sendResetCode, resetPassword } = useAuth();
  const { notify } = usePrompts();
  const attempt = useAttempt();
  const { email } = route.params;
  const editor = useEditor({
    schema: passwordResetInput,
    values: { email, code: '', newPassword: '' },
    save: resetPassword,
  });
  const sendAgain = useOneAtATime(async () => {
    if (await attempt(() => sendResetCode(email))) notify(t('reminders.confirm.sent', MAIL_CODE));
  });

  return (
    <FormScreen
      title={t('account.reset.title')}
      editor={editor}
      button={{ title: t('account.reset.action') }}
    >
      <Card>
        <AppText bold>{email}</AppText>
        <AppText variant="detail" tone="muted">
          {t('account.reset.sent', MAIL_CODE)}
        </AppText>
        <MailCodeField isPill {...leadingTo('newPassword', editor)} />
        <NewPasswordField isPill onSubmitEditing={editor.submit} />
      </Card>
      <AppButton
        kind="text"
        tone="ink"
        title={t('reminders.confirm.sendAgain')}
        onPress={sendAgain}
      />
    </FormScreen>
  );
};
