import { childInput } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EditorScreen, HistoryLine, RecordGate } from '../../components/index.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFamily, useSwitchTo } from '../../hooks/useFamily.js';
import { usePermission, useWrites } from '../../hooks/useWrites.js';
import { ArchiveCard } from './ArchiveCard.js';
import { ChildFields, NEW_CHILD, asShown } from './ChildFields.js';

const ChildForm = ({ title, child }) => {
  const { t } = useTranslation();
  const { family } = useFamily();
  const switchTo = useSwitchTo();
  const may = usePermission('child');
  const writes = useWrites('child');
  const [seen] = useState(child);
  const editor = useEditor({
    schema: childInput,
    values: seen ? childInput.parse(seen) : NEW_CHILD,
    async save(fields) {
      if (seen) return writes.amend(seen, asShown(fields));
      const added = await writes.create({ ...asShown(fields), familyId: family.id });
      switchTo(family, added);
    },
  });
  const deletion = child &&
    may('delete', child) && {
      title: t('family.childDeletion.title'),
      question: t('family.childDeletion.question', { name: child.name }),
      message: t('family.childDeletion.message'),
      remove: () => writes.remove(child),
    };

  return (
    <EditorScreen {...{ title, editor, deletion }}>
      <Card>
        <ChildFields />
      </Card>
      {child && <HistoryLine type="child" record={child} />}
      {child && may('archive', child) && <ArchiveCard child={child} />}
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
