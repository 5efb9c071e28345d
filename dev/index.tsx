// The entry point of debug phone builds. The release entry point is index.js.
import {useState} from 'react';
import {AppRegistry, DevSettings} from 'react-native';

import type {Services} from 'services';
import {createNativeServices} from 'services/native';
import {createFakeBilling} from 'test/fakeBilling';

import {App} from '../App';
import {name as appName} from '../app.json';
import {consoleCrashReporter} from './consoleCrashReporter';
import {createFakePush} from './fakePush';

const DEFAULT_SERVER_HOST = 'localhost:8000';

const push = createFakePush();
DevSettings.addMenuItem('Send a test push message', () => push.emit());

function createDevServices(serverHost: string): Services {
  return {
    ...createNativeServices({
      serverUrl: `http://${serverHost || DEFAULT_SERVER_HOST}`,
      crashReporter: consoleCrashReporter,
    }),
    billing: createFakeBilling(),
    push,
  };
}

/** `serverHost` is the TWODOWN_SERVER_HOST build setting, which is empty unless set. */
function DevApp({serverHost}: {serverHost: string}) {
  const [services] = useState(() => createDevServices(serverHost));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DevApp);
