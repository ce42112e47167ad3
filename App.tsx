import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashPage } from '@/components/app/CrashPage';
import { LaunchGate } from '@/components/app/LaunchGate';
import { Toast } from '@/components/app/Toast';
import { AppContext } from '@/contexts/AppContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/types';
import { createApp } from '@/store/app';
import { themedStyles, useTheme } from '@/theme';

export default function App({ services }: { services: Services }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [app] = useState(() => createApp(services));

  useEffect(() => {
    void app.launch();
    // The system may end an app in the background without another word.
    const listener = AppState.addEventListener('change', app.flush);
    return () => listener.remove();
  }, [app]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        <AppContext value={app}>
          <ErrorBoundary FallbackComponent={CrashPage} onError={app.flush}>
            <LaunchGate>
              <RootNavigator />
            </LaunchGate>
          </ErrorBoundary>
          <Toast />
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
