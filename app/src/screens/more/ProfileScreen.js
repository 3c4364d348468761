import { profileInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Card, CardList, EditorScreen, Row } from '../../components/index.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useProfile } from '../../hooks/useProfile.js';
import { DisplayNameField } from '../welcome/AccountFields.js';

export const ProfileScreen = () => {
  const { t } = useTranslation();
  const { user, rename } = useProfile();
  const editor = useEditor({
    schema: profileInput,
    values: { displayName: user.displayName },
    save: rename,
  });

  return (
    <EditorScreen title={t('account.profile')} editor={editor}>
      <Card>
        <DisplayNameField />
      </Card>
      <CardList>
        <Row icon="email-outline" title={user.email} detail={t('account.emailIsPrivate')} />
      </CardList>
    </EditorScreen>
  );
};
