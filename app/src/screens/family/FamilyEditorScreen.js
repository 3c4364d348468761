import { NAME_LIMITS, familyInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Card, EditorScreen, TextField } from '../../components/index.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFamilySettings } from '../../hooks/useFamilySettings.js';
import { TimeZoneField } from './TimeZoneField.js';

export const FamilyEditorScreen = () => {
  const { t } = useTranslation();
  const { name, timeZone } = useFamily().family;
  const { edit } = useFamilySettings();
  const editor = useEditor({ schema: familyInput, values: { name, timeZone }, save: edit });

  return (
    <EditorScreen title={t('family.edit')} editor={editor}>
      <Card>
        <TextField name="name" label={t('family.name')} limits={NAME_LIMITS} />
        <TimeZoneField />
      </Card>
    </EditorScreen>
  );
};
