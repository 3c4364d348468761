import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/index.js';

export const InviteCodeField = (props) => {
  const { t } = useTranslation();
  return (
    <TextField
      name="code"
      label={t('family.inviteCode')}
      hint={t('family.inviteCodeHint')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
};
