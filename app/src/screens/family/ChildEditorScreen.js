import { childInput } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EditorScreen, HistoryLine, RecordGate } from '../../components/index.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { usePreference } from '../../hooks/useServices.js';
import { useWrites } from '../../hooks/useWrites.js';
import { ChildFields, NEW_CHILD, asShown } from './ChildFields.js';

const ChildForm = ({ title, child }) => {
  const { family } = useFamily();
  const [, openChild] = usePreference('childId');
  const writes = useWrites('child');
  const [seen] = useState(child);
  const editor = useEditor({
    schema: childInput,
    values: seen ? childInput.parse(seen) : NEW_CHILD,
    async save(fields) {
      if (seen) return writes.amend(seen, asShown(fields));
      const added = await writes.create({ ...asShown(fields), familyId: family.id });
      openChild(added.id);
    },
  });

  return (
    <EditorScreen title={title} editor={editor}>
      <Card>
        <ChildFields />
      </Card>
      {child && <HistoryLine type="child" record={child} />}
    </EditorScreen>
  );
};

export const ChildEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const id = route.params?.id;
  if (!id) return <ChildForm title={t('family.addChild')} />;
  return (
    <RecordGate outlasts type="child" id={id} title={t('family.editChild')}>
      {(child) => <ChildForm title={t('family.editChild')} child={child} />}
    </RecordGate>
  );
};
