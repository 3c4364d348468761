import { dateIn, groupInviteCode } from '@hibinoki/domain';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppButton,
  AppText,
  Banner,
  Card,
  EmptyState,
  QueryState,
  ScreenFrame,
  ScreenScroll,
} from '../../components/index.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useToday } from '../../hooks/useClock.js';
import { useColors } from '../../hooks/useColors.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useInvite } from '../../hooks/useInvite.js';
import { useDevice, usePrompts } from '../../hooks/useServices.js';

const CodeCard = ({ invite: { code, url, expiresAt }, isExpired, renew }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const attempt = useAttempt();
  const { notify } = usePrompts();
  const { sharing } = useDevice();
  const { timeZone } = useFamily();
  const backgroundColor = useColors().well;
  const renewal = t('family.newCode');

  if (isExpired) {
    return (
      <EmptyState
        icon="clock-alert-outline"
        tone="amber"
        title={t('family.codeExpired')}
        hint={t('family.codeExpiredHint')}
        action={{ title: renewal, onPress: () => attempt(renew) }}
      />
    );
  }

  const when = format.date(dateIn(expiresAt, timeZone));
  const send = () =>
    sharing.shareText(t('family.inviteMessage', { url, code: groupInviteCode(code), when }));
  const copy = () => setStringAsync(code).then(() => notify(t('common.copied')));
  const question = {
    title: t('family.newCodeQuestion'),
    message: t('family.newCodeMessage'),
    action: renewal,
  };
  return (
    <Card title={t('family.inviteCode')}>
      <AppText tone="muted">{t('family.inviteHow')}</AppText>
      <AppText
        variant="figure"
        centered
        selectable
        testID="invite-code"
        style={[styles.code, { backgroundColor }]}
      >
        {groupInviteCode(code)}
      </AppText>
      <AppText variant="detail" tone="muted" centered>
        {t('family.validUntil', { when: format.moment(expiresAt, today) })}
      </AppText>
      <AppButton
        icon="export-variant"
        title={t('family.sendInvite')}
        onPress={() => attempt(send)}
      />
      <AppButton
        kind="tinted"
        icon="content-copy"
        title={t('family.copyCode')}
        onPress={() => attempt(copy)}
      />
      <AppButton kind="text" title={renewal} onPress={() => attempt(renew, question)} />
    </Card>
  );
};

export const InviteScreen = () => {
  const { t } = useTranslation();
  const { query, isExpired, renew } = useInvite();
  return (
    <ScreenFrame title={t('family.invite')}>
      <ScreenScroll>
        <QueryState query={query}>
          {(invite) => <CodeCard {...{ invite, isExpired, renew }} />}
        </QueryState>
        {query.data && <Banner icon="shield-account-outline" text={t('family.membersSeeAll')} />}
      </ScreenScroll>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  code: { borderRadius: RADIUS.tile, paddingVertical: SPACE.xl, letterSpacing: 3 },
});
