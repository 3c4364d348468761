import { useTheme } from 'react-native-paper';

/** The palette in force. A "tone" anywhere in the kit is one of its colour names. */
export const useColors = () => useTheme().palette;
