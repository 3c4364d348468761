import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { RADIUS, SPACE, TARGET } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { IconDisc } from '../Icon.js';
import { Photo } from '../photos/Photo.js';
import { RoundButton } from '../RoundButton.js';
import { Touchable } from '../Touchable.js';

/** The photo `at` one place in `keys`, with buttons that move and remove it. */
export const PhotoTile = ({ keys, at, purpose, onChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = { number: at + 1, total: keys.length };
  const others = keys.filter((_, index) => index !== at);

  const moveButton = (to, icon, label) => (
    <RoundButton
      kind="bare"
      tone="blue"
      {...{ icon, label }}
      disabled={!keys[to]}
      onPress={() => onChange([...others.slice(0, to), keys[at], ...others.slice(to)])}
    />
  );

  return (
    <View>
      <Touchable
        label={t('photos.numbered', place)}
        onPress={() => navigation.navigate('PhotoViewer', { keys, purpose, at })}
      >
        <Photo photoKey={keys[at]} purpose={purpose} style={styles.square} />
      </Touchable>
      <Touchable
        label={t('photos.remove', place)}
        style={styles.remove}
        onPress={() => onChange(others)}
      >
        <IconDisc name="close" tone="muted" size={28} />
      </Touchable>
      {others.length > 0 && (
        <View style={styles.moves}>
          {moveButton(at - 1, 'chevron-left', t('photos.moveEarlier', place))}
          {moveButton(at + 1, 'chevron-right', t('photos.moveLater', place))}
        </View>
      )}
    </View>
  );
};

export const PreparingTile = () => {
  const { t } = useTranslation();
  const backgroundColor = useColors().well;
  return (
    <ActivityIndicator
      aria-label={t('photos.preparing')}
      style={[styles.square, { backgroundColor }]}
    />
  );
};

const styles = StyleSheet.create({
  square: { width: 96, height: 96, borderRadius: RADIUS.tile },
  remove: {
    position: 'absolute',
    right: 0,
    width: TARGET.least,
    height: TARGET.least,
    padding: SPACE.xs,
    alignItems: 'flex-end',
  },
  moves: { flexDirection: 'row', justifyContent: 'space-between' },
});
