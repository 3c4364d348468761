import { joinInput } from '@hibinoki/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen } from '../../components/index.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFamilySetup } from '../../hooks/useFamilySetup.js';
import { usePreference } from '../../hooks/useServices.js';
import { InviteCodeField } from './InviteCodeField.js';
import { RelationField } from './RelationField.js';

export const JoinFamilyScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { join } = useFamilySetup();
  const [, keepCode] = usePreference('inviteCode');
  const editor = useEditor({
    schema: joinInput,
    values: { code: route.params?.code ?? '', relation: null },
    async save(input) {
      const { isAlreadyOpen } = await join(input);
      if (isAlreadyOpen) navigation.goBack();
    },
  });

  useEffect(() => navigation.addListener('beforeRemove', () => keepCode(null)));

  return (
    <FormScreen
      title={t('family.joinWithCode')}
      editor={editor}
      button={{ title: t('family.join') }}
    >
      <Card>
        <InviteCodeField />
        <RelationField />
      </Card>
    </FormScreen>
  );
};
