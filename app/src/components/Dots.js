import { Path } from 'react-native-svg';

/** Round marks at `places`, each an 'x,y'. One path draws thousands as quickly as a few. */
export const Dots = ({ places, radius, ...paint }) => {
  const dot = (place) => `M${place}m0 ${-radius}a${radius} ${radius} 0 1 0 0.01 0z`;
  return <Path d={places.map(dot).join('')} {...paint} />;
};
