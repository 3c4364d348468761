import { fromDeviceDate, toDeviceDate } from '@hibinoki/domain';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useDevice } from '../../hooks/useServices.js';
import { AppDialog } from '../AppDialog.js';

// The phone's picker deals in Dates on the phone's own clock. They exist only inside this file.
const CONVERSIONS = {
  date: { toPicker: (date) => toDeviceDate(date), fromPicker: fromDeviceDate },
  time: {
    // A day with no clock change, so that every time exists.
    toPicker: (time) => toDeviceDate('2020-01-15', time),
    fromPicker: (picked) => lightFormat(picked, 'HH:mm'),
  },
};

/** The phone's own picker for a `mode` of 'date' (YYYY-MM-DD) or 'time' (HH:mm). */
export const PickerDialog = ({ mode, label, value, min, max, onPick, onDismiss }) => {
  const { t, i18n } = useTranslation();
  const { dark } = useTheme();
  const { Picker, hasOwnDialog } = useDevice().datePicker;
  const { toPicker, fromPicker } = CONVERSIONS[mode];
  const [shown, setShown] = useState(() => toPicker(value));

  // Android's dialog jumps back to its first value whenever it is given new handlers.
  const [settings] = useState(() => ({
    mode,
    label,
    min: min && toPicker(min),
    max: max && toPicker(max),
    language: i18n.language,
    isDark: dark,
    onChange: (_event, picked) => (hasOwnDialog ? onPick(fromPicker(picked)) : setShown(picked)),
    onDismiss,
  }));

  const picker = <Picker {...settings} value={shown} />;
  if (hasOwnDialog) return picker;
  const action = { title: t('common.done'), onPress: () => onPick(fromPicker(shown)) };
  return (
    <AppDialog title={label} action={action} onDismiss={onDismiss}>
      {picker}
    </AppDialog>
  );
};
