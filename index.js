// The release entry point. Debug builds load dev/index.tsx.
import {useState} from 'react';
import {AppRegistry} from 'react-native';

import {createNativeServices} from 'services/native';
import {startCrashReporter} from 'services/native/crashReporter';

import {App} from './App';
import {name as appName} from './app.json';

const crashReporter = startCrashReporter();

/** The native projects pass the TWODOWN_SERVER_HOST build setting as `serverHost`. */
function ReleaseApp({serverHost}) {
  const [services] = useState(() =>
    createNativeServices({serverUrl: `https://${serverHost}`, crashReporter}),
  );
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
