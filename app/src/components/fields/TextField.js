import { lengthOf } from '@hibinoki/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme.js';
import { AppText } from '../AppText.js';
import { RoundButton } from '../RoundButton.js';
import { FieldFrame } from './FieldFrame.js';
import { TextBox } from './TextBox.js';

export const TextCounter = ({ text, max }) => {
  const { t } = useTranslation();
  const length = lengthOf(text);
  return (
    <AppText variant="chip" tone={length > max ? 'red' : 'muted'} style={styles.counter}>
      {t('common.counter', { length, max })}
    </AppText>
  );
};

/**
 * Typed text, or a number with its `unit`. Long text gets a counter and never a `maxLength`,
 * which would cut off Japanese in the middle of a conversion. `tidy` may rewrite what is entered.
 */
export const TextField = ({
  name,
  label,
  isOptional,
  hint,
  limits,
  unit,
  end,
  style,
  tidy = (text) => text,
  ...input
}) => {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;

  return (
    <FieldFrame {...{ label, isOptional, hint, limits }} error={fieldState.error}>
      <TextBox
        {...{ ref, label, value }}
        hasError={fieldState.invalid}
        onChangeText={(text) => onChange(tidy(text))}
        style={[input.multiline && styles.long, style]}
        {...input}
      >
        {unit && (
          <AppText tone="muted" style={styles.unit}>
            {unit}
          </AppText>
        )}
        {end}
      </TextBox>
      {input.multiline && <TextCounter text={value} max={limits.max} />}
    </FieldFrame>
  );
};

export const PasswordField = (props) => {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      end={
        <RoundButton
          kind="bare"
          tone="muted"
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  long: { minHeight: 96, textAlignVertical: 'top' },
  unit: { paddingRight: SPACE.md },
  counter: { alignSelf: 'flex-end' },
});
