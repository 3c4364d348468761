import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './src/components/ThemeProvider.js';
import { ServicesContext } from './src/hooks/useServices.js';
import { ErrorBoundary } from './src/navigation/ErrorBoundary.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';

export const App = ({ services }) => (
  <ServicesContext value={services}>
    <QueryClientProvider client={services.queryClient}>
      <I18nextProvider i18n={services.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary onError={services.crashes.report}>
                  <RootNavigator />
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </QueryClientProvider>
  </ServicesContext>
);
