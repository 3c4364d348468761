import { REMINDER_SOURCES, wantsReminderMail } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { CardList, ScreenFrame, ScreenScroll, SwitchRow } from '../../components/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useReminders } from '../../hooks/useReminders.js';
import { ConfirmEmailRow } from './ConfirmEmailRow.js';
import { PermissionBanner } from './PermissionBanner.js';

export const RemindersScreen = () => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const reminders = useReminders();
  const { user, update } = useProfile();
  const getsMail = useFamily()
    .families.flatMap(({ members }) => members)
    .some(({ userId, relation }) => userId === user.id && wantsReminderMail(user, relation));

  return (
    <ScreenFrame title={t('reminders.title')}>
      <ScreenScroll>
        <PermissionBanner isInSettings />
        <CardList title={t('reminders.onThisPhone')}>
          {REMINDER_SOURCES.map(({ name }) => (
            <SwitchRow
              key={name}
              title={t(`reminders.sources.${name}.title`)}
              detail={t(`reminders.sources.${name}.detail`)}
              isOn={reminders.isOn(name)}
              onChange={(isOn) => attempt(() => reminders.turn(name, isOn))}
            />
          ))}
        </CardList>
        <CardList title={t('reminders.byMail')}>
          <SwitchRow
            title={t('reminders.mail')}
            detail={t('reminders.mailHint')}
            isOn={getsMail}
            onChange={(reminderMail) => attempt(() => update({ reminderMail }))}
          />
          {!user.emailConfirmed && <ConfirmEmailRow />}
        </CardList>
      </ScreenScroll>
    </ScreenFrame>
  );
};
