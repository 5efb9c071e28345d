import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ToastHost} from 'components/Toast';
import {DataProvider} from 'data/DataProvider';
import {useAppSelector} from 'data/redux/hooks';
import {selectThemeName} from 'data/redux/preferencesSlice';
import {MomentUploadProvider} from 'features/moments';
import {EntitlementSync} from 'features/subscription';
import {Scenes} from 'scenes';
import {ServicesProvider, type Services} from 'services';
import {ThemeProvider} from 'theme';

function ThemedApp() {
  return (
    <ThemeProvider name={useAppSelector(selectThemeName)}>
      <Scenes />
      <ToastHost />
      <EntitlementSync />
    </ThemeProvider>
  );
}

export function App({services}: {services: Services}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <DataProvider>
            <MomentUploadProvider>
              <ThemedApp />
            </MomentUploadProvider>
          </DataProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
