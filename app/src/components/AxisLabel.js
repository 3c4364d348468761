import { Text } from 'react-native-svg';
import { FONT } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';

export const AxisLabel = ({ isStressed, ...props }) => {
  const { muted, rose } = useColors();
  return (
    <Text
      textAnchor="middle"
      fontSize={11}
      fontFamily={isStressed ? FONT.bold : FONT.regular}
      fill={isStressed ? rose : muted}
      {...props}
    />
  );
};
