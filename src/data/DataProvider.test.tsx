import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {AppState} from 'react-native';

import {ServicesProvider} from 'services';
import {createTestServices} from 'test/createTestServices';
import {buildRoundScore, buildSnapshot, ROUND_ID} from 'test/factories';

import {useDataLayer} from './DataContext';
import {DataProvider} from './DataProvider';
import {setScore} from './redux/rounds';
import {roundActions} from './redux/rounds/slice';
import {showScoreThenSave} from './tappedScore';

const services = createTestServices();

function Providers({children}: {children: ReactNode}) {
  return (
    <ServicesProvider services={services}>
      <DataProvider>{children}</DataProvider>
    </ServicesProvider>
  );
}

afterEach(() => jest.useRealTimers());

it('stores a tapped score when the app leaves the foreground before any timer fires', async () => {
  jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('offline'));
  const {result} = renderHook(useDataLayer, {wrapper: Providers});
  await waitFor(() => expect(result.current).toBeTruthy());
  const {dispatch} = result.current.store;
  jest.useFakeTimers();
  dispatch(roundActions.roundAdded(buildSnapshot()));
  const score = buildRoundScore({gross: 13});
  showScoreThenSave(score, () => dispatch(setScore(ROUND_ID, score)));

  await act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('background')),
  );

  const stored = await createAsyncStorage('twodown').getItem('persist:rounds');
  expect(JSON.parse(stored ?? '{}').records).toContain('"gross":13');
});
