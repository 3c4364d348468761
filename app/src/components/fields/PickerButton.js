import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { RoundButton } from '../RoundButton.js';
import { Touchable } from '../Touchable.js';
import { useFieldBox } from './FieldFrame.js';

/** A field's box that opens a picker. `text` is the chosen value in words, if there is one. */
export const PickerButton = ({ label, icon, text, hasError, onPress, onClear, style }) => {
  const { t } = useTranslation();
  const value = text ?? t('common.choose');
  return (
    <View style={[useFieldBox({ hasError }), style]}>
      <Touchable
        label={t('common.labelled', { label, value })}
        style={styles.main}
        onPress={onPress}
      >
        <Icon name={icon} tone="blue" size={20} />
        <AppText tone={text ? 'ink' : 'muted'} style={styles.text}>
          {value}
        </AppText>
      </Touchable>
      {text && onClear && (
        <RoundButton
          kind="bare"
          tone="muted"
          icon="close"
          label={t('common.clear', { label })}
          onPress={onClear}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  main: {
    flexGrow: 1,
    flexShrink: 1,
    padding: SPACE.md - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  text: { flexShrink: 1 },
});
