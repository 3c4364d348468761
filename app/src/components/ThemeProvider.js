import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { MPLUSRounded1c_400Regular } from '@expo-google-fonts/m-plus-rounded-1c/400Regular';
import { MPLUSRounded1c_700Bold } from '@expo-google-fonts/m-plus-rounded-1c/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { PAPER_THEMES } from '../config/libraryThemes.js';
import { usePreference } from '../hooks/useServices.js';

const FONTS = { MPLUSRounded1c_400Regular, MPLUSRounded1c_700Bold, ...MaterialCommunityIcons.font };

export const ThemeProvider = ({ children }) => {
  const [hasFonts, fontError] = useFonts(FONTS);
  const [appearance] = usePreference('appearance');
  const phoneScheme = useColorScheme();
  const isDark = (appearance === 'system' ? phoneScheme : appearance) === 'dark';

  return (
    <PaperProvider theme={isDark ? PAPER_THEMES.dark : PAPER_THEMES.light}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {(hasFonts || fontError) && children}
    </PaperProvider>
  );
};
