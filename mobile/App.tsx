import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { ThemeProvider } from '@shopify/restyle';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { DeviceStateListener } from './src/providers/DeviceStateListener';
import { CrashScreen } from './src/screens/CrashScreen';
import { LaunchScreen } from './src/screens/LaunchScreen';
import type { Services } from './src/services/services';
import { darkTheme, lightTheme } from './theme';

export function App({ services }: { services: Services }): ReactElement {
  const colorScheme = useColorScheme();
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });

  return (
    <ServicesContext value={services}>
      <ThemeProvider theme={colorScheme === 'dark' ? darkTheme : lightTheme}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="light" />
            <DeviceStateListener />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              {areFontsLoaded || fontError ? <RootNavigator /> : <LaunchScreen />}
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </ServicesContext>
  );
}
