import { passwordInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AppText, Card, FormScreen } from '../../components/index.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFamilySettings } from '../../hooks/useFamilySettings.js';
import { usePrompts } from '../../hooks/useServices.js';
import { CurrentPasswordField } from '../welcome/AccountFields.js';

export const DeleteFamilyScreen = () => {
  const { t } = useTranslation();
  const { name } = useFamily().family;
  const { deleteFamily } = useFamilySettings();
  const { confirm } = usePrompts();
  const title = t('family.deletion.title');
  const question = {
    title: t('family.deletion.question', { name }),
    message: t('common.deleteMessage'),
    action: t('common.delete'),
    isDestructive: true,
  };
  const editor = useEditor({
    schema: passwordInput,
    values: { password: '' },
    save: async (input) => (await confirm(question)) && deleteFamily(input),
  });

  return (
    <FormScreen title={title} editor={editor} button={{ title, tone: 'red' }}>
      <Card title={name}>
        <AppText tone="muted">{t('family.deletion.what')}</AppText>
        <CurrentPasswordField hint={t('account.passwordToConfirm')} />
      </Card>
    </FormScreen>
  );
};
