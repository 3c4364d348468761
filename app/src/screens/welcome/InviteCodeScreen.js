import { joinInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen } from '../../components/index.js';
import { useEditor } from '../../hooks/useEditor.js';
import { usePreference } from '../../hooks/useServices.js';
import { InviteCodeField } from '../family/InviteCodeField.js';

const schema = joinInput.pick({ code: true });

export const InviteCodeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [keptCode, keepCode] = usePreference('inviteCode');
  const editor = useEditor({
    schema,
    values: { code: keptCode ?? '' },
    async save({ code }) {
      await keepCode(code);
      navigation.navigate('NewAccount');
    },
  });

  return (
    <FormScreen
      title={t('family.joinWithCode')}
      editor={editor}
      button={{ title: t('common.next') }}
    >
      <Card>
        <InviteCodeField onSubmitEditing={editor.submit} />
      </Card>
    </FormScreen>
  );
};
