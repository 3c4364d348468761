import { PASSWORD_LIMITS, signInInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, PasswordField } from '../../components/index.js';
import { useAuth } from '../../hooks/useAuth.js';
import { useEditor } from '../../hooks/useEditor.js';
import { EmailField } from './EmailField.js';

export const SignInScreen = () => {
  const { t } = useTranslation();
  const { signIn } = useAuth();
  const editor = useEditor({
    schema: signInInput,
    values: { email: '', password: '' },
    save: signIn,
  });

  return (
    <FormScreen title={t('welcome.signIn')} editor={editor} button={{ title: t('welcome.signIn') }}>
      <Card>
        <EmailField enterKeyHint="next" onSubmitEditing={() => editor.form.setFocus('password')} />
        <PasswordField
          isPill
          name="password"
          label={t('welcome.password')}
          limits={PASSWORD_LIMITS}
          autoComplete="current-password"
          onSubmitEditing={editor.submit}
        />
      </Card>
    </FormScreen>
  );
};
