import { BLANK_HEALTH_NOTES, HEALTH_NOTE_LIMITS, healthNotesInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Card, ChildLine, TextField } from '../../components/index.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { HealthProfileEditor } from '../health/HealthProfileEditor.js';

export const HealthNotesScreen = () => {
  const { t } = useTranslation();
  const field = useFieldWords('healthProfile');
  return (
    <HealthProfileEditor
      title={t('doctor.notes')}
      childId={useFamily().child.id}
      part="notes"
      schema={healthNotesInput}
      blank={BLANK_HEALTH_NOTES}
    >
      <ChildLine />
      <Card>
        {Object.keys(BLANK_HEALTH_NOTES).map((name) => (
          <TextField
            key={name}
            {...field(name)}
            isOptional
            multiline
            placeholder={t(`doctor.prompts.${name}`)}
            limits={HEALTH_NOTE_LIMITS}
          />
        ))}
      </Card>
    </HealthProfileEditor>
  );
};
