import { inviteCodeIn } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/index.js';

/** Takes the code, or the whole invitation pasted in. */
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
      tidy={(text) => inviteCodeIn(text) ?? text}
      {...props}
    />
  );
};
