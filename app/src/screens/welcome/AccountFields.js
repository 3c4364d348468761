import { MAIL_CODE, NAME_LIMITS, PASSWORD_LIMITS } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { PasswordField, TextField } from '../../components/index.js';

export const DisplayNameField = (props) => {
  const { t } = useTranslation();
  return (
    <TextField
      name="displayName"
      label={t('welcome.displayName')}
      hint={t('welcome.displayNameHint')}
      limits={NAME_LIMITS}
      {...props}
    />
  );
};

export const EmailField = (props) => {
  const { t } = useTranslation();
  return (
    <TextField
      isPill
      name="email"
      label={t('welcome.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export const CurrentPasswordField = (props) => {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="password"
      label={t('welcome.password')}
      limits={PASSWORD_LIMITS}
      autoComplete="current-password"
      {...props}
    />
  );
};

export const NewPasswordField = (props) => {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="newPassword"
      label={t('account.newPassword')}
      hint={t('welcome.passwordHint', PASSWORD_LIMITS)}
      limits={PASSWORD_LIMITS}
      autoComplete="new-password"
      {...props}
    />
  );
};

export const MailCodeField = (props) => {
  const { t } = useTranslation();
  return (
    <TextField
      name="code"
      label={t('reminders.confirm.code')}
      limits={MAIL_CODE}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
};

/** A field's props for an Enter key that moves on to the field called `name`. */
export const leadingTo = (name, { form }) => ({
  enterKeyHint: 'next',
  onSubmitEditing: () => form.setFocus(name),
});
