import { NAME_LIMITS, newFamilyInput } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, TextField } from '../../components/index.js';
import { useEditor } from '../../hooks/useEditor.js';
import { phoneTimeZone } from '../../hooks/useFamily.js';
import { useFamilySetup } from '../../hooks/useFamilySetup.js';
import { ChildFields, NEW_CHILD, asShown } from './ChildFields.js';
import { RelationField } from './RelationField.js';
import { StepHeading } from './StepHeading.js';

const STEPS = ['name', 'relation', 'child'];

/** One question a step. `children` are other ways on, shown under the first. */
export const CreateFamilyScreen = ({ isRoot, children }) => {
  const { t } = useTranslation();
  const { create } = useFamilySetup();
  const [stepAt, setStepAt] = useState(0);
  const step = STEPS[stepAt];
  const editor = useEditor({
    schema: newFamilyInput,
    values: { name: '', timeZone: phoneTimeZone(), relation: null, child: NEW_CHILD },
    save: (family) => create({ ...family, child: asShown(family.child) }),
  });

  const next = async () => (await editor.form.trigger(step)) && setStepAt(stepAt + 1);
  const isLast = step === STEPS.at(-1);

  return (
    <FormScreen
      title={t('family.create')}
      isRoot={isRoot && stepAt === 0}
      onBack={stepAt > 0 ? () => setStepAt(stepAt - 1) : undefined}
      editor={editor}
      button={isLast ? { title: t('family.finish') } : { title: t('common.next'), onPress: next }}
    >
      <StepHeading step={stepAt + 1} steps={STEPS.length} question={t(`family.ask.${step}`)} />
      <Card>
        {step === 'name' && (
          <TextField
            name="name"
            label={t('family.name')}
            hint={t('family.nameHint')}
            limits={NAME_LIMITS}
            onSubmitEditing={next}
          />
        )}
        {step === 'relation' && <RelationField />}
        {step === 'child' && <ChildFields prefix="child." />}
      </Card>
      {stepAt === 0 && children}
    </FormScreen>
  );
};
