import { TEMPERATURE_LIMITS, typedTemperature } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppDialog, AppText, Icon, TextLimit, Touchable } from '../../../components/index.js';
import { RADIUS, SPACE, TARGET } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/useColors.js';
import { useOneAtATime } from '../../../hooks/useOneAtATime.js';
import { faultText } from '../../../utils/errorText.js';

const ERASE = 'erase';
const KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '.', '0', ERASE];

/** The point comes by itself after two digits, so 3, 7, 5 and 3, 7, ., 5 both read 37.5. */
function afterKey(typed, key) {
  if (key === ERASE) return typed.slice(0, -1);
  const next = typed.length === 2 && key !== '.' ? `${typed}.${key}` : typed + key;
  return /^(\d|\d\d(\.\d?)?)$/.test(next) ? next : typed;
}

/** It starts empty, so that a reading is never saved that nobody typed. */
export const TemperatureDialog = ({ onSave, onDismiss }) => {
  const { t } = useTranslation();
  const backgroundColor = useColors().well;
  const [typed, setTyped] = useState('');
  const reading = typedTemperature.safeParse(typed);
  const isWrong = typed.length >= 2 && !reading.success;
  const save = useOneAtATime(async () => (await onSave(reading.data)) && onDismiss());

  return (
    <AppDialog
      title={t('records.careEvent.values.type.temp')}
      action={{ title: t('common.save'), disabled: !reading.success, onPress: save }}
      onDismiss={onDismiss}
    >
      <TextLimit value={1.3}>
        <View aria-live="polite">
          <AppText variant="display" centered tone={typed ? 'rose' : 'muted'}>
            {t('care.celsius', { value: typed || '--.-' })}
          </AppText>
          <AppText variant="detail" centered tone={isWrong ? 'red' : 'muted'}>
            {isWrong ? faultText(t, 'outOfRange', TEMPERATURE_LIMITS) : t('care.padHint')}
          </AppText>
        </View>
        <View style={styles.pad}>
          {KEYS.map((key) => (
            <Touchable
              key={key}
              shrinks
              label={key === ERASE ? t('care.eraseDigit') : key}
              style={[styles.key, { backgroundColor }]}
              onPress={() => setTyped((before) => afterKey(before, key))}
            >
              {key === ERASE ? (
                <Icon name="backspace-outline" />
              ) : (
                <AppText variant="figure">{key}</AppText>
              )}
            </Touchable>
          ))}
        </View>
      </TextLimit>
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  key: {
    flexGrow: 1,
    width: '30%',
    minHeight: TARGET.care,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
