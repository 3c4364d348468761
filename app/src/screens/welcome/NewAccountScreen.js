import { NAME_LIMITS, PASSWORD_LIMITS, signUpInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AppButton, Card, FormScreen, PasswordField, TextField } from '../../components/index.js';
import { useAuth } from '../../hooks/useAuth.js';
import { useEditor } from '../../hooks/useEditor.js';
import { EmailField } from './EmailField.js';

export const NewAccountScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const { signUp } = useAuth();
  const editor = useEditor({
    schema: signUpInput,
    values: { displayName: '', email: '', password: '', locale: i18n.language },
    save: signUp,
  });
  const then = (name) => ({
    enterKeyHint: 'next',
    onSubmitEditing: () => editor.form.setFocus(name),
  });

  return (
    <FormScreen
      title={t('welcome.newAccount')}
      editor={editor}
      button={{ title: t('welcome.signUp') }}
    >
      <Card>
        <TextField
          isPill
          name="displayName"
          label={t('welcome.displayName')}
          hint={t('welcome.displayNameHint')}
          limits={NAME_LIMITS}
          {...then('email')}
        />
        <EmailField {...then('password')} />
        <PasswordField
          isPill
          name="password"
          label={t('welcome.password')}
          hint={t('welcome.passwordHint', PASSWORD_LIMITS)}
          limits={PASSWORD_LIMITS}
          autoComplete="new-password"
          onSubmitEditing={editor.submit}
        />
      </Card>
      <AppButton
        kind="text"
        tone="ink"
        title={t('welcome.haveAccount')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </FormScreen>
  );
};
