import { lengthOf } from '@hibinoki/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, SPACE, TYPE } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { AppText } from '../AppText.js';
import { RoundButton } from '../RoundButton.js';
import { FieldFrame, useFieldBox } from './FieldFrame.js';

/**
 * Typed text, or a number with its `unit`. Long text gets a counter and never a `maxLength`,
 * which would cut off Japanese in the middle of a conversion.
 */
export const TextField = ({
  name,
  label,
  isOptional,
  hint,
  limits,
  unit,
  isPill,
  end,
  ...input
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);
  const box = useFieldBox({ hasError: fieldState.invalid, isFocused });
  const length = lengthOf(value);

  return (
    <FieldFrame {...{ label, isOptional, hint, limits }} error={fieldState.error}>
      <View style={[box, isPill && styles.pill]}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          placeholderTextColor={colors.muted}
          style={[styles.input, input.multiline && styles.long, { color: colors.ink }]}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...input}
        />
        {unit && (
          <AppText tone="muted" style={styles.unit}>
            {unit}
          </AppText>
        )}
        {end}
      </View>
      {input.multiline && (
        <AppText variant="chip" tone={length > limits.max ? 'red' : 'muted'} style={styles.counter}>
          {t('common.counter', { length, max: limits.max })}
        </AppText>
      )}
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
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.xs },
  // The box draws the focus ring.
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    padding: SPACE.md - 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  long: { minHeight: 96, textAlignVertical: 'top' },
  unit: { paddingRight: SPACE.md },
  counter: { alignSelf: 'flex-end' },
});
