import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { useDevice } from '../../hooks/useServices.js';
import { AppButton } from '../AppButton.js';
import { Banner } from '../Banner.js';
import { ButtonRow } from '../ButtonRow.js';
import { FieldFrame } from './FieldFrame.js';
import { PhotoTile, PreparingTile } from './PhotoTile.js';

const SOURCE_ICONS = { library: 'image-multiple-outline', camera: 'camera-outline' };

const asList = (value) => [value ?? []].flat();

/** Holds a list of at most `limits.max` photo keys or, when that is 1, the latest key or null. */
export const PhotosField = ({ name, purpose, limits, ...frame }) => {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  const keys = asList(field.value);
  const isList = limits.max > 1;
  const setKeys = (list) => field.onChange(isList ? list : (list.at(-1) ?? null));
  const room = isList ? limits.max - keys.length : 1;
  const { pick, isPreparing, trouble } = usePhotoPicker({
    name,
    purpose,
    room,
    onAdd: (key) => setKeys([...asList(getValues(name)), key]),
  });

  return (
    <FieldFrame
      {...frame}
      limits={limits}
      hint={isList ? t('photos.counter', { length: keys.length, ...limits }) : frame.hint}
      error={fieldState.error}
    >
      {(keys.length > 0 || isPreparing) && (
        <View style={styles.tiles}>
          {keys.map((key, at) => (
            <PhotoTile key={key} {...{ keys, at, purpose }} onChange={setKeys} />
          ))}
          {isPreparing && <PreparingTile />}
        </View>
      )}
      {trouble && (
        <Banner
          tone="red"

          text={t(`photos.trouble.${trouble}`, { ...limits })}
        >
          {trouble === 'denied' && (
            <AppButton
              kind="card"
              title={t('common.openSettings')}
              onPress={() => openSettings()}
            />
          )}
        </Banner>
      )}
      <ButtonRow>
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <AppButton
            key={source}
            kind="tinted"
            icon={icon}
            title={t(`photos.sources.${source}`)}
            disabled={room <= 0 || isPreparing}
            onPress={() => pick(source)}
          />
        ))}
      </ButtonRow>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
