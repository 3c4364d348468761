import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal, useTheme } from 'react-native-paper';
import { navigationTheme } from '../config/libraryThemes.js';

/** The top of one navigator. Dialogs open inside it, so they see the same contexts as screens. */
export const NavigationRoot = ({ children }) => {
  const { t } = useTranslation();
  const paperTheme = useTheme();
  const theme = useMemo(() => navigationTheme(paperTheme), [paperTheme]);
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => t('common.appName') }}>
      <Portal.Host>{children}</Portal.Host>
    </NavigationContainer>
  );
};
