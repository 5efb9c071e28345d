import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {type ReactNode, useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useServices} from 'services';

import {createDataLayer, type DataLayer} from './createDataLayer';
import {DataLayerProvider} from './DataContext';
import {saveTappedScore} from './tappedScore';

const DATABASE_NAME = 'twodown';

/** Tells `dataLayer` of network and foreground changes. Returns the function that stops it. */
function observePhone(dataLayer: DataLayer): () => void {
  const unsubscribeNetInfo = NetInfo.addEventListener(({isConnected}) => {
    onlineManager.setOnline(isConnected !== false);
    dataLayer.setNetworkConnected(isConnected !== false);
  });
  const subscription = AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') {
      dataLayer.resync();
    } else {
      // Timers stop in the background, redux-persist's among them.
      saveTappedScore();
      void dataLayer.flushState();
    }
  });
  return () => {
    unsubscribeNetInfo();
    subscription.remove();
  };
}

/** Runs the data layer on this phone. Renders nothing until storage has been read. */
export function DataProvider({children}: {children: ReactNode}) {
  const services = useServices();
  const [readyLayer, setReadyLayer] = useState<DataLayer | null>(null);

  useEffect(() => {
    const dataLayer = createDataLayer({
      ...services,
      storage: createAsyncStorage(DATABASE_NAME),
      fetch: (request, init) => fetch(request, init),
      createWebSocket: url => new WebSocket(url),
    });
    let isMounted = true;
    let stopObserving: (() => void) | undefined;
    void dataLayer.ready.then(() => {
      if (isMounted) {
        stopObserving = observePhone(dataLayer);
        setReadyLayer(dataLayer);
      }
    });
    return () => {
      isMounted = false;
      stopObserving?.();
      dataLayer.stop();
    };
  }, [services]);

  return (
    readyLayer && (
      <DataLayerProvider dataLayer={readyLayer}>{children}</DataLayerProvider>
    )
  );
}
