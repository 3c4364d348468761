import { accountDeletionInput, isOwner } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Card, ChoiceField, FormScreen } from '../../components/index.js';
import { useAuth } from '../../hooks/useAuth.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFamiliesPull } from '../../hooks/usePolling.js';
import { usePrompts } from '../../hooks/useServices.js';
import { useUnsentCount } from '../../hooks/useSignOut.js';
import { CurrentPasswordField } from '../welcome/AccountFields.js';
import { SuccessorCard } from './SuccessorCard.js';

const DeletionForm = ({ owned }) => {
  const { t } = useTranslation();
  const { deleteAccount } = useAuth();
  const { confirm, notify } = usePrompts();
  const count = useUnsentCount();
  const title = t('account.deletion.title');
  const question = {
    title: t('account.deletion.question'),
    message: t('account.deletion.final'),
    action: t('common.delete'),
    isDestructive: true,
  };
  const editor = useEditor({
    schema: accountDeletionInput,
    values: {
      ownedFamilies: owned.map(({ id }) => ({ id, successor: null })),
      erasesDiary: false,
      password: '',
    },
    async save(input) {
      if (!(await confirm(question))) return;
      await deleteAccount(input);
      notify(t('account.deletion.done'));
    },
  });

  return (
    <FormScreen title={title} editor={editor} button={{ title, tone: 'red' }}>
      {count > 0 && <Banner tone="amber" text={t('account.deletion.unsent', { count })} />}
      {owned.map((family, at) => (
        <SuccessorCard key={family.id} name={`ownedFamilies.${at}.successor`} family={family} />
      ))}
      <Card>
        <ChoiceField
          name="erasesDiary"
          label={t('account.deletion.diary')}
          hint={t('account.deletion.diaryHint')}
          options={[
            { value: false, title: t('account.deletion.keepDiary') },
            { value: true, title: t('account.deletion.eraseDiary') },
          ]}
        />
      </Card>
      <Card>
        <AppText tone="muted">{t('account.deletion.what')}</AppText>
        <CurrentPasswordField hint={t('account.passwordToConfirm')} />
      </Card>
    </FormScreen>
  );
};

export const DeleteAccountScreen = () => {
  const { families, userId } = useFamily();
  const owned = families.filter((family) => isOwner({ family, userId }));
  // A family that is not open may have changed hands. If so, the form starts afresh.
  useFamiliesPull();
  return <DeletionForm key={owned.map(({ id }) => id).join()} owned={owned} />;
};
