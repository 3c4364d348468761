import { asHandbookForm, handbookForm, handbookItemOf, suggestedDateOf } from '@hibinoki/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AgeDateField,
  AppText,
  Card,
  ChildLine,
  EditorScreen,
  HistoryLine,
  SlotGate,
} from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useSlotEditor } from '../../hooks/useSlotEditor.js';
import { AdviceBanner } from './AdviceBanner.js';
import { ItemField } from './ItemField.js';
import { useHandbookWords } from './useHandbookWords.js';

const AdviceOnForm = ({ item }) => <AdviceBanner item={item} values={useWatch()} />;

const ItemForm = ({ item, title, ...target }) => {
  const { t } = useTranslation();
  const { child } = useFamily();
  const today = useToday();
  const words = useHandbookWords();
  const { editor, history, deletion } = useSlotEditor({
    ...target,
    schema: handbookForm(item),
    suggested: { achievedOn: suggestedDateOf(item, child, today) },
    asForm: asHandbookForm,
  });
  const hint = words.hint(item);

  return (
    <EditorScreen title={title} editor={editor} deletion={deletion}>
      <ChildLine childId={target.slot.childId} />
      <Card>
        <AppText variant="title" role="heading" aria-level={2}>
          {words.label(item)}
        </AppText>
        {hint && (
          <AppText variant="detail" tone="muted">
            {hint}
          </AppText>
        )}
        <AgeDateField name="achievedOn" label={t(`handbook.dateOf.${item.kind}`)} isOptional />
        {item.details.map((name) => (
          <ItemField key={name} name={name} />
        ))}
        <AdviceOnForm item={item} />
        <ItemField name="note" />
      </Card>
      {history && <HistoryLine {...history} />}
    </EditorScreen>
  );
};

/** Its route takes the `childId` and the `itemId`. */
export const HandbookEditorScreen = ({ route: { params: slot } }) => {
  const { t } = useTranslation();
  const item = handbookItemOf(slot.itemId);
  const title = t([`records.handbookRecord.values.itemId.${item.stage}`, 'handbook.title']);
  const target = { type: 'handbookRecord', slot, title };
  return (
    <SlotGate {...target}>
      {(record) => <ItemForm {...target} item={item} record={record} />}
    </SlotGate>
  );
};
