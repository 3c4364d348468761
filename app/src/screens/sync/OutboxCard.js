import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppButton,
  AppText,
  ButtonRow,
  Card,
  FieldValues,
  Photo,
  Pill,
} from '../../components/index.js';
import { RADIUS } from '../../constants/theme.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { errorText } from '../../utils/errorText.js';

export const OutboxCard = ({ entry }) => {
  const { t } = useTranslation();
  const { resend, discard } = useOutbox();
  const attempt = useAttempt();
  const { write, refusal } = entry;

  const title = write
    ? t([`records.${write.type}.ops.${write.op}`, `sync.ops.${write.op}`], {
        record: t(`records.${write.type}.name`),
      })
    : t('photos.name');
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
      {write ? (
        <FieldValues type={write.type} values={write.fields} />
      ) : (
        <Photo isTiny photoKey={entry.key} purpose={entry.purpose} style={styles.photo} />
      )}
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

const styles = StyleSheet.create({ photo: { width: 128, height: 96, borderRadius: RADIUS.tile } });
