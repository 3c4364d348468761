import { signInInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AppButton, Card, FormScreen } from '../../components/index.js';
import { useAuth } from '../../hooks/useAuth.js';
import { useEditor } from '../../hooks/useEditor.js';
import { CurrentPasswordField, EmailField, leadingTo } from './AccountFields.js';

export const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { signIn } = useAuth();
  const editor = useEditor({
    schema: signInInput,
    values: { email: '', password: '' },
    save: signIn,
  });
  const forgot = () =>
    navigation.navigate('ForgotPassword', { email: editor.form.getValues('email') });

  return (
    <FormScreen title={t('welcome.signIn')} editor={editor} button={{ title: t('welcome.signIn') }}>
      <Card>
        <EmailField {...leadingTo('password', editor)} />
        <CurrentPasswordField isPill onSubmitEditing={editor.submit} />
      </Card>
      <AppButton kind="text" tone="ink" title={t('account.reset.forgot')} onPress={forgot} />
    </FormScreen>
  );
};
