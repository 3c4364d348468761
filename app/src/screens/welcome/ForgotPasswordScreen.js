import { MAIL_CODE, resetCodeInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AppText, Card, FormScreen } from '../../components/index.js';
import { useAuth } from '../../hooks/useAuth.js';
import { useEditor } from '../../hooks/useEditor.js';
import { EmailField } from './AccountFields.js';

export const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { sendResetCode } = useAuth();
  const editor = useEditor({
    schema: resetCodeInput,
    values: { email: route.params.email },
    async save({ email }) {
      await sendResetCode(email);
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <FormScreen
      title={t('account.reset.title')}
      editor={editor}
      button={{ title: t('reminders.confirm.send') }}
    >
      <Card>
        <AppText tone="muted">{t('account.reset.how', MAIL_CODE)}</AppText>
        <EmailField onSubmitEditing={editor.submit} />
      </Card>
    </FormScreen>
  );
};
