import { signUpInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AppButton, Card, FormScreen } from '../../components/index.js';
import { useAuth } from '../../hooks/useAuth.js';
import { useEditor } from '../../hooks/useEditor.js';
import { DisplayNameField, EmailField, NewPasswordField, leadingTo } from './AccountFields.js';

export const NewAccountScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const { signUp } = useAuth();
  const editor = useEditor({
    schema: signUpInput,
    values: { displayName: '', email: '', password: '', locale: i18n.language },
    save: signUp,
  });

  return (
    <FormScreen
      title={t('welcome.newAccount')}
      editor={editor}
      button={{ title: t('welcome.signUp') }}
    >
      <Card>
        <DisplayNameField isPill {...leadingTo('email', editor)} />
        <EmailField {...leadingTo('password', editor)} />
        <NewPasswordField
          isPill
          name="password"
          label={t('welcome.password')}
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
