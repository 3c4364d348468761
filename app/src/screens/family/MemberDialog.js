import { useTranslation } from 'react-i18next';
import { AppDialog, Row } from '../../components/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useFamilySettings } from '../../hooks/useFamilySettings.js';

/** What the owner can do about another member. */
export const MemberDialog = ({ member, onDismiss }) => {
  const { t } = useTranslation();
  const settings = useFamilySettings();
  const attempt = useAttempt();

  const offering = (change, isDestructive) => {
    const question = t(`family.${change}`, { returnObjects: true, name: member.displayName });
    const onPress = () => {
      onDismiss();
      attempt(() => settings[change](member), { ...question, isDestructive });
    };
    return { title: question.action, onPress };
  };

  return (
    <AppDialog title={member.displayName} onDismiss={onDismiss}>
      <Row icon="account-key" tone="violet" {...offering('makeOwner')} />
      <Row icon="account-remove" tone="red" {...offering('removeMember', true)} />
    </AppDialog>
  );
};
