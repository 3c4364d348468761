import { toothAt, toothForm } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import {
  AgeDateField,
  Card,
  ChildLine,
  EditorScreen,
  HistoryLine,
  Row,
  SlotGate,
} from '../../components/index.js';
import { TEETH_LOOK } from '../../constants/handbook.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { useSlotEditor } from '../../hooks/useSlotEditor.js';

const ToothForm = ({ title, ...target }) => {
  const { t } = useTranslation();
  const field = useFieldWords('tooth');
  const { editor, history, deletion } = useSlotEditor({ ...target, schema: toothForm });
  const { letter, eruptsMonths, shedsYears } = toothAt(target.slot.position);
  const usually = (key, [from, to]) => t(`teeth.usually.${key}`, { from, to });

  return (
    <EditorScreen title={title} editor={editor} deletion={deletion}>
      <ChildLine childId={target.slot.childId} />
      <Card>
        <Row
          {...TEETH_LOOK}
          title={t(`teeth.kinds.${letter}`)}
          detail={`${usually('erupts', eruptsMonths)}\n${usually('sheds', shedsYears)}`}
        />
        <AgeDateField {...field('eruptedOn')} isOptional />
        <AgeDateField {...field('replacedOn')} isOptional />
      </Card>
      {history && <HistoryLine {...history} />}
    </EditorScreen>
  );
};

/** Its route takes the `childId` and the tooth's `position`. */
export const ToothEditorScreen = ({ route: { params: slot } }) => {
  const { t } = useTranslation();
  const target = {
    type: 'tooth',
    slot,
    title: t(`records.tooth.values.position.${slot.position}`),
  };
  return <SlotGate {...target}>{(record) => <ToothForm {...target} record={record} />}</SlotGate>;
};
