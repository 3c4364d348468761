import { useTranslation } from 'react-i18next';
import { AppButton, AppText, Card } from '../../components/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useWrites } from '../../hooks/useWrites.js';

/** Archives a child, or undoes that. It never asks why. */
export const ArchiveCard = ({ child }) => {
  const { t } = useTranslation();
  const writes = useWrites('child');
  const attempt = useAttempt();
  const op = child.archived ? 'unarchive' : 'archive';
  const question = t(`family.${op}`, { returnObjects: true, name: child.name });

  return (
    <Card title={child.archived && t('family.archived')}>
      <AppText variant="detail" tone="muted">
        {t('family.archiveHint')}
      </AppText>
      <AppButton
        kind="tinted"
        title={question.action}
        onPress={() => attempt(() => writes.act(op, child), question)}
      />
    </Card>
  );
};
