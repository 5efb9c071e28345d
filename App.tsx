import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ToastHost} from 'components/Toast';
import {Scenes} from 'scenes';
import {ServicesProvider, type Services} from 'services';
import {ThemeProvider} from 'theme';

export function App({services}: {services: Services}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <ThemeProvider name="dark">
            <Scenes />
            <ToastHost />
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
