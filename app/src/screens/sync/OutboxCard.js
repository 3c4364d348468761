import { useTranslation } from 'react-i18next';
import { AppButton, AppText, ButtonRow, Card, FieldValues, Pill } from '../../components/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { errorText } from '../../utils/errorText.js';

export const OutboxCard = ({ entry }) => {
  const { t } = useTranslation();
  const { resend, discard } = useOutbox();
  const attempt = useAttempt();
  const { write, refusal } = entry;

  const title = t([`records.${write.type}.ops.${write.op}`, `sync.ops.${write.op}`], {
    record: t(`records.${write.type}.name`),
  });
  const status = refusal
    ? { tone: 'red', text: t('sync.refused') }
    : { tone: 'amber', text: t('sync.waiting') };
  const question = {
    title: t('sync.discardQuestion'),
    message: t('sync.discardMessage'),
    action: t('common.discard'),
    isDestructive: true,
  };

  return (
    <Card title={title} aside={<Pill {...status} />}>
      <FieldValues type={write.type} values={write.fields} />
      {refusal && (
        <>
          <AppText variant="detail" tone="red">
            {errorText(t, refusal)}
          </AppText>
          <ButtonRow>
            <AppButton
              kind="tinted"
              tone="red"
              title={t('common.discard')}
              onPress={() => attempt(() => discard(entry), question)}
            />
            <AppButton
              kind="tinted"
              title={t('common.retry')}
              onPress={() => attempt(() => resend(entry))}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
};
