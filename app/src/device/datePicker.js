import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

const hasOwnDialog = Platform.OS === 'android';

const Picker = ({ mode, value, min, max, label, language, isDark, onChange, onDismiss }) => (
  <DateTimePicker
    accessibilityLabel={label}
    mode={mode}
    value={value}
    minimumDate={min}
    maximumDate={max}
    display={hasOwnDialog ? 'default' : 'spinner'}
    locale={language === 'ja' ? 'ja-JP' : 'en-GB'}
    themeVariant={isDark ? 'dark' : 'light'}
    is24Hour
    onValueChange={onChange}
    onDismiss={onDismiss}
  />
);

export const datePicker = { Picker, hasOwnDialog };
