import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import DoubleTapGuard from './src/components/controls/DoubleTapGuard';
import OverlayHost from './src/components/overlays/OverlayHost';
import ToastHost from './src/components/overlays/ToastHost';
import ServicesProvider from './src/components/ServicesProvider';
import RootNavigator from './src/navigation/RootNavigator';
import ThemedNavigationContainer from './src/navigation/ThemedNavigationContainer';
import ErrorBoundary from './src/screens/Recovery/ErrorBoundary';

/** `services` holds storage, fileTransfer, DateTimePicker, getCurrentTime and generateId. */
export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      {/* The header is dark in both themes. */}
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <DoubleTapGuard>
              <ErrorBoundary>
                <ThemedNavigationContainer>
                  <OverlayHost>
                    <RootNavigator />
                    <ToastHost />
                  </OverlayHost>
                </ThemedNavigationContainer>
              </ErrorBoundary>
            </DoubleTapGuard>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
