import { changedFields } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from './useEditor.js';
import { useWrites } from './useWrites.js';

/**
 * The form for a slot, whose `record` may be null. It posts only what differs from the record as
 * it was opened, so a partner's work stands; for the same reason its `deletion` empties the row.
 * An empty slot starts from the `suggested` values. `asForm` turns stored values into the form's.
 * `history` is a HistoryLine's props.
 */
export function useSlotEditor({ type, slot, record, schema, suggested, asForm = (same) => same }) {
  const { t } = useTranslation();
  const { create } = useWrites(type);
  const [seen] = useState(record);
  const fieldsOf = (source) =>
    Object.fromEntries(Object.keys(schema.shape).map((name) => [name, source?.[name] ?? null]));
  const held = fieldsOf(seen);
  const isEmpty = Object.values(held).every((value) => value === null);

  async function save(wanted) {
    const changed = changedFields(held, wanted);
    if (Object.keys(changed).length === 0) return;
    await create({ ...slot, ...changed, baseVersion: seen?.version ?? 0 });
  }

  const editor = useEditor({ schema, values: asForm(isEmpty ? fieldsOf(suggested) : held), save });
  return {
    editor,
    history: seen && { type, record: seen, onRestore: (values) => editor.fill(asForm(values)) },
    deletion: !isEmpty && {
      ...t(`records.${type}.deletion`, { returnObjects: true }),
      remove: () => save(fieldsOf(null)),
    },
  };
}
