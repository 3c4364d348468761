import { Image } from 'expo-image';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Zoom from 'react-native-zoom-reanimated';
import { Photo } from '../../components/index.js';
import { usePhoto } from '../../hooks/usePhoto.js';

/** Laid over the screen size, which so stays in view while this loads, or if it cannot. */
const FullSize = ({ photoKey, purpose }) => (
  <Image
    accessibilityLabel=""
    source={usePhoto(photoKey, { purpose, size: 'full' }).source}
    contentFit="contain"
    style={styles.oversized}
  />
);

const ZoomablePhoto = ({ frame, ...photo }) => {
  const [wasZoomed, setWasZoomed] = useState(false);
  return (
    <View style={frame}>
      <Zoom onZoomStateChange={(isZoomed) => isZoomed && setWasZoomed(true)}>
        <Photo {...photo} size="screen" fit="contain" style={frame} />
        {wasZoomed && <FullSize {...photo} />}
      </Zoom>
    </View>
  );
};

/** Photos side by side, a screen each, with pinch and double-tap zoom. `ref` is its list. */
export const PhotoPager = ({ ref, keys, purpose, openedAt, onTurn }) => {
  const [frame, setFrame] = useState(null);
  const measure = ({ nativeEvent: { layout } }) =>
    setFrame({ width: layout.width, height: layout.height });
  const turn = ({ nativeEvent }) => {
    const index = Math.round(nativeEvent.contentOffset.x / frame.width);
    if (keys[index]) onTurn(index);
  };

  return (
    <View testID="photo-pager" style={styles.pager} onLayout={measure}>
      {frame?.width > 0 && (
        <FlatList
          ref={ref}
          horizontal
          tabIndex={0}
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={keys}
          keyExtractor={(key) => key}
          initialScrollIndex={openedAt}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_keys, index) => ({
            index,
            length: frame.width,
            offset: frame.width * index,
          })}
          renderItem={({ item }) => <ZoomablePhoto photoKey={item} {...{ purpose, frame }} />}
          onScroll={turn}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pager: { flex: 1 },
  // An image is decoded at its view's size. This asks for detail, yet never for a whole 100 MP.
  oversized: {
    position: 'absolute',
    left: '-75%',
    top: '-75%',
    width: '250%',
    height: '250%',
    transform: [{ scale: 0.4 }],
  },
});
