import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStartup } from './src/hooks/useStartup';
import { RootStack } from './src/navigation/RootStack';
import { CrashScreen, LoadFailedScreen } from './src/screens/FailureScreen';
import { clearAddress } from './src/services/address';
import { logError } from './src/services/log';

export default function App() {
  const status = useStartup();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => logError('drawing a screen', error)}
        onReset={clearAddress}
      >
        {status === 'ready' && <RootStack />}
        {status === 'failed' && <LoadFailedScreen />}
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
