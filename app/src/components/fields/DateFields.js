import { timeIn } from '@hibinoki/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme.js';
import { useNow, useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { FieldFrame } from './FieldFrame.js';
import { PickerButton } from './PickerButton.js';
import { PickerDialog } from './PickerDialog.js';

const useWallTime = () => ({ date: useToday(), time: timeIn(useNow(), useFamily().timeZone) });

const Picked = ({ mode, label, value, min, max, onChange, ...button }) => {
  const format = useFormat();
  const now = useWallTime();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const start = value ?? now[mode];
  const allowedStart = (min > start && min) || (max < start && max) || start;

  const open = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const pick = (picked) => {
    setIsOpen(false);
    onChange(picked);
  };

  return (
    <>
      <PickerButton
        label={label}
        icon={isDate ? 'calendar' : 'clock-outline'}
        text={value && (isDate ? format.date(value, 'dayWithYear') : format.clock(value))}
        onPress={open}
        {...button}
      />
      {isOpen && (
        <PickerDialog
          {...{ mode, label, min, max }}
          value={allowedStart}
          onPick={pick}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const PickedField = ({ mode, name, min, max, ...frame }) => {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <Picked
        {...{ mode, min, max }}
        label={frame.label}
        value={field.value}
        hasError={fieldState.invalid}
        onChange={field.onChange}
        onClear={frame.isOptional && (() => field.onChange(null))}
      />
    </FieldFrame>
  );
};

/** Holds a YYYY-MM-DD between `min` and `max`, or null. */
export const DateField = (props) => <PickedField mode="date" {...props} />;

/** Holds an HH:mm, or null. */
export const TimeField = (props) => <PickedField mode="time" {...props} />;

/** Holds `{ date, time }` on the family's clock, or null. Picking one half keeps the other. */
export const DateTimeField = ({ name, startsFrom, ...frame }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const now = useWallTime();
  const half = (mode) => ({
    mode,
    label: t(`common.halves.${mode}`, { label: frame.label }),
    value: field.value?.[mode],
    hasError: fieldState.invalid,
    onChange: (picked) => field.onChange({ ...(field.value ?? startsFrom ?? now), [mode]: picked }),
  });

  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <View style={styles.halves}>
        <Picked {...half('date')} max={now.date} style={styles.date} />
        <Picked {...half('time')} style={styles.time} />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  date: { flexGrow: 3, maxWidth: '100%' },
  time: { flexGrow: 1 },
});
