import { SHARE_LIMITS, refuseFaults, shareFormInput } from '@hibinoki/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppButton,
  AppText,
  Banner,
  Card,
  EditorScreen,
  RecordGate,
} from '../../components/index.js';
import { useIsOnline } from '../../hooks/useAccount.js';
import { useEditor } from '../../hooks/useEditor.js';
import { usePrompts } from '../../hooks/useServices.js';
import { useShares } from '../../hooks/useShares.js';
import { EmailField } from '../welcome/AccountFields.js';

const ShareForm = ({ entry }) => {
  const { t } = useTranslation();
  const { notify } = usePrompts();
  const isOnline = useIsOnline();
  const { send } = useShares(entry);
  const editor = useEditor({
    schema: shareFormInput,
    values: { addresses: [''] },
    async save(input, fill) {
      const { sentCount, failedRecipients } = await send(input.addresses.filter(Boolean));
      if (sentCount > 0) notify(t('sharing.sent', { count: sentCount }));
      if (failedRecipients.length === 0) return;
      // Only these stay in the form, so that trying again mails nobody twice.
      fill({ addresses: failedRecipients });
      refuseFaults({ ...failedRecipients.map(() => 'mailNotSent') }, 'addresses.');
    },
  });
  const addresses = useWatch({ control: editor.form.control, name: 'addresses' });
  const button = {
    title: t(isOnline ? 'sharing.send' : 'sharing.needsConnection'),
    disabled: !isOnline,
  };

  return (
    <EditorScreen title={t('sharing.title')} {...{ editor, button }}>
      <Card>
        <AppText tone="muted">{t('sharing.how', SHARE_LIMITS)}</AppText>
        {addresses.map((_, at) => (
          <EmailField
            key={at}
            isPill={false}
            name={`addresses.${at}`}
            label={t('sharing.address', { number: at + 1 })}
            autoFocus={at > 0}
          />
        ))}
        {addresses.length < SHARE_LIMITS.recipients && (
          <AppButton
            kind="tinted"
            icon="plus"
            title={t('sharing.addAddress')}
            onPress={() => editor.fill({ addresses: [...addresses, ''] })}
          />
        )}
      </Card>
      <Banner icon="shield-account-outline" text={t('sharing.whatTheySee', SHARE_LIMITS)} />
    </EditorScreen>
  );
};

export const ShareEntryScreen = ({ route }) => {
  const { t } = useTranslation();
  return (
    <RecordGate type="entry" id={route.params.id} title={t('sharing.title')}>
      {(entry) => <ShareForm entry={entry} />}
    </RecordGate>
  );
};
