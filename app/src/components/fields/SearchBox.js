import { useTranslation } from 'react-i18next';
import { RoundButton } from '../RoundButton.js';
import { TextBox } from './TextBox.js';

export const SearchBox = ({ label, ...input }) => {
  const { t } = useTranslation();
  return (
    <TextBox isPill label={label} placeholder={label} enterKeyHint="search" {...input}>
      {input.value !== '' && (
        <RoundButton
          kind="bare"
          tone="muted"
          icon="close"
          label={t('common.clear', { label })}
          onPress={() => input.onChangeText('')}
        />
      )}
    </TextBox>
  );
};
