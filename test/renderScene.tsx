import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import type {ReactElement, ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ToastHost} from 'components/Toast';
import {DataLayerProvider} from 'data/DataContext';
import type {RootStackParamList} from 'scenes/routes';
import {Screens} from 'scenes/screens';
import {type Services, ServicesProvider} from 'services';
import {ThemeProvider} from 'theme';

import {
  createTestDataLayer,
  type TestDataLayer,
  type TestDataOptions,
} from './createTestDataLayer';
import {createTestServices} from './createTestServices';

export interface RenderOptions extends Pick<
  TestDataOptions,
  'rounds' | 'fakeApi' | 'storage'
> {
  services?: Partial<Services>;
  /** Runs before the first render, to dispatch actions and script the API. */
  prepare?(dataLayer: TestDataLayer): unknown;
}

type InitialState = {routes: {name: string; params?: object}[]};

async function renderInApp(
  children: ReactNode,
  {services: overrides, prepare, ...dataOptions}: RenderOptions,
  initialState?: InitialState,
) {
  const services = createTestServices(overrides);
  const dataLayer = await createTestDataLayer(dataOptions);
  await prepare?.(dataLayer);
  const navigation = createNavigationContainerRef<ParamListBase>();
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <DataLayerProvider dataLayer={dataLayer}>
            <ThemeProvider name="dark">
              <NavigationContainer ref={navigation} initialState={initialState}>
                {children}
              </NavigationContainer>
              <ToastHost />
            </ThemeProvider>
          </DataLayerProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  return {...dataLayer, services, navigation};
}

/** Renders the app's navigator on scene `name`, with Home beneath it. */
export function renderScene<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
  options: RenderOptions = {},
) {
  const routes = name === 'Home' ? [{name}] : [{name: 'Home'}, {name, params}];
  return renderInApp(<Screens />, options, {routes});
}

/** Renders one element inside the app's providers. */
export function renderElement(
  element: ReactElement,
  options: RenderOptions = {},
) {
  return renderInApp(element, options);
}
