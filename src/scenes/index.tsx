import {
  DarkTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';

import {PushBanner} from 'features/push/PushBanner';
import {translate} from 'i18n';
import {useServices} from 'services';
import {useTheme, type Theme} from 'theme';

import {CrashScene} from './crash';
import {createLinking} from './linking';
import {Screens} from './screens';

const HOME_STATE = {routes: [{name: 'Home'}]};

function toNavigationTheme({name, colors}: Theme): NavigationTheme {
  return {
    ...DarkTheme,
    dark: name === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}

/** The navigator, inside an error boundary that restarts it on Home. */
export function Scenes() {
  const theme = useTheme();
  const {serverUrl, crashReporter} = useServices();
  const linking = useMemo(() => createLinking(serverUrl), [serverUrl]);
  // Without an initial state, a restart would reopen the link that launched the app.
  const [hasRestarted, setRestarted] = useState(false);
  return (
    <>
      <StatusBar
        barStyle={theme.name === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ErrorBoundary
        FallbackComponent={CrashScene}
        onError={error => crashReporter.recordError(error)}
        onReset={() => setRestarted(true)}>
        <NavigationContainer
          theme={toNavigationTheme(theme)}
          linking={linking}
          initialState={hasRestarted ? HOME_STATE : undefined}
          documentTitle={{formatter: () => translate('common.appName')}}>
          <Screens />
          <PushBanner />
        </NavigationContainer>
      </ErrorBoundary>
    </>
  );
}
