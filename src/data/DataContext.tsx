import {QueryClientProvider} from '@tanstack/react-query';
import {createContext, type ReactNode, useContext} from 'react';
import {Provider as StoreProvider} from 'react-redux';

import type {DataLayer} from './createDataLayer';

const DataLayerContext = createContext<DataLayer | null>(null);

type Props = {dataLayer: DataLayer; children: ReactNode};

export function DataLayerProvider({dataLayer, children}: Props) {
  return (
    <DataLayerContext value={dataLayer}>
      <StoreProvider store={dataLayer.store}>
        <QueryClientProvider client={dataLayer.queryClient}>
          {children}
        </QueryClientProvider>
      </StoreProvider>
    </DataLayerContext>
  );
}

export function useDataLayer(): DataLayer {
  const dataLayer = useContext(DataLayerContext);
  if (!dataLayer) {
    throw new Error('useDataLayer was called outside a DataLayerProvider');
  }
  return dataLayer;
}
