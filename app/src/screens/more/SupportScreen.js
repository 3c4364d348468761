import { SUPPORT_LIMITS, SUPPORT_TOPICS, supportInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Banner, Card, ChoiceField, EditorScreen, TextField } from '../../components/index.js';
import { useAuth } from '../../hooks/useAuth.js';
import { useEditor } from '../../hooks/useEditor.js';
import { usePrompts } from '../../hooks/useServices.js';
import { useSupport } from '../../hooks/useSupport.js';

export const SupportScreen = () => {
  const { t } = useTranslation();
  const { email } = useAuth().user;
  const { notify } = usePrompts();
  const send = useSupport();
  const editor = useEditor({
    schema: supportInput,
    values: { topic: 'question', message: '' },
    save: (input) => send(input).then(() => notify(t('more.support.sent'))),
  });
  const topics = SUPPORT_TOPICS.map((value) => ({
    value,
    title: t(`more.support.topics.${value}`),
  }));

  return (
    <EditorScreen
      title={t('more.support.title')}
      editor={editor}
      button={{ title: t('more.support.send') }}
    >
      <Card>
        <ChoiceField name="topic" label={t('more.support.topic')} options={topics} />
        <TextField
          multiline
          name="message"
          label={t('more.support.message')}
          limits={SUPPORT_LIMITS}
        />
      </Card>
      <Banner icon="email-outline" text={t('more.support.reply', { email })} />
    </EditorScreen>
  );
};
