import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/index.js';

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
