import { NAME_LIMITS, SEXES, birthInput } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  ChoiceField,
  DateField,
  EditorScreen,
  TextField,
} from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { useWrites } from '../../hooks/useWrites.js';

export const BirthScreen = () => {
  const { t } = useTranslation();
  const today = useToday();
  const field = useFieldWords('child');
  const writes = useWrites('child');
  const [seen] = useState(useFamily().child);
  const editor = useEditor({
    schema: birthInput,
    values: { name: seen.name, status: 'born', birthDate: today, sex: seen.sex },
    save: (fields) => writes.amend(seen, fields),
  });

  return (
    <EditorScreen
      title={t('family.birth.title')}
      editor={editor}
      button={{ title: t('family.birth.action') }}
    >
      <Banner tone="rose" icon="heart" text={t('family.birth.welcome')} />
      <Card>
        <DateField {...field('birthDate')} max={today} />
        <TextField {...field('name')} hint={t('family.birth.nameHint')} limits={NAME_LIMITS} />
        <ChoiceField {...field('sex', SEXES)} isOptional />
      </Card>
    </EditorScreen>
  );
};
