import { passwordChangeInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Banner, Card, EditorScreen } from '../../components/index.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useProfile } from '../../hooks/useProfile.js';
import { usePrompts } from '../../hooks/useServices.js';
import { CurrentPasswordField, NewPasswordField, leadingTo } from '../welcome/AccountFields.js';

export const ChangePasswordScreen = () => {
  const { t } = useTranslation();
  const { changePassword } = useProfile();
  const { notify } = usePrompts();
  const editor = useEditor({
    schema: passwordChangeInput,
    values: { password: '', newPassword: '' },
    save: (input) => changePassword(input).then(() => notify(t('account.passwordChanged'))),
  });

  return (
    <EditorScreen title={t('account.changePassword')} editor={editor}>
      <Card>
        <CurrentPasswordField
          label={t('account.currentPassword')}
          {...leadingTo('newPassword', editor)}
        />
        <NewPasswordField onSubmitEditing={editor.submit} />
      </Card>
      <Banner text={t('account.othersSignOut')} />
    </EditorScreen>
  );
};
