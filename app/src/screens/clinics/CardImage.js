import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Photo, Touchable } from '../../components/index.js';
import { RADIUS, SPACE } from '../../constants/theme.js';

/** A card's photo, which opens full screen under its `title`. */
export const CardImage = ({ photoKey, title, caption, style }) => {
  const navigation = useNavigation();
  const open = () =>
    navigation.navigate('PhotoViewer', { keys: [photoKey], purpose: 'health', at: 0, title });
  return (
    <Touchable label={title} style={[styles.card, style]} onPress={open}>
      <Photo
        photoKey={photoKey}
        purpose="health"
        size="screen"
        fit="contain"
        style={styles.image}
      />
      {caption && (
        <AppText variant="detail" tone="muted" centered>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  image: { aspectRatio: 8 / 5, borderRadius: RADIUS.tile },
});
