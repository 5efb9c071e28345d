import {screen, within} from '@testing-library/react-native';

import {roundArchived} from 'data/redux/rounds/archiveSlice';
import {summarizeRound} from 'data/redux/rounds/summary';
import {buildFinish} from 'test/buildFinish';
import {buildSnapshot, buildUuid, ROUND_ID} from 'test/factories';
import {pressButton} from 'test/pressButton';
import {renderScene, type RenderOptions} from 'test/renderScene';

function renderHome(
  overrides: Parameters<typeof buildSnapshot>[0],
  prepare?: RenderOptions['prepare'],
) {
  return renderScene('Home', undefined, {
    rounds: [buildSnapshot(overrides)],
    prepare,
  });
}

it('offers Start Round when there are no rounds', async () => {
  await renderScene('Home');
  expect(screen.getByText('No rounds yet')).toBeVisible();

  await pressButton('Start Round');

  expect(screen.getByLabelText('Course name')).toBeVisible();
});

it("shows an active round's date, terms and standing", async () => {
  await renderHome({holeWinners: 'AAH'});

  expect(screen.getByText('Today · Singles · $10 Nassau')).toBeVisible();
  expect(screen.getByLabelText(/Side A 2 up, Thru 3/)).toBeVisible();
});

it.each([
  ['host', 'In play', 'Round'],
  ['player', 'Joined', 'Round'],
  ['viewer', 'Watching', 'Viewer'],
] as const)(
  "labels a %s's round %j and opens it in %s",
  async (role, label, expectedRoute) => {
    const {navigation} = await renderHome({role});

    await pressButton(new RegExp(label));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: expectedRoute,
      params: {roundId: ROUND_ID},
    });
  },
);

it('lists a round in play above a newer watched one', async () => {
  const ownRound = buildSnapshot({createdAt: '2026-06-06T08:00:00.000Z'});
  const watchedRound = buildSnapshot({id: buildUuid(101), role: 'viewer'});

  await renderScene('Home', undefined, {rounds: [ownRound, watchedRound]});

  expect(screen.getAllByText(/^(In play|Watching)$/)[0]).toHaveTextContent(
    'In play',
  );
});

it('marks a round that is being streamed', async () => {
  await renderHome({
    live: {
      id: buildUuid(500),
      state: 'live',
      startedAt: new Date().toISOString(),
      playlistUrl: '/live.m3u8',
    },
  });

  expect(screen.getByText('LIVE')).toBeVisible();
});

it('brings a watched round up to date', async () => {
  await renderHome({role: 'viewer'}, ({fakeApi}) =>
    fakeApi.on('GET /rounds/:code', () =>
      buildSnapshot({role: 'viewer', holeWinners: 'B', revision: 2}),
    ),
  );

  expect(await screen.findByLabelText(/Side B 1 up/)).toBeVisible();
});

it('shows who won a past round and how much', async () => {
  await renderHome(buildFinish('B'.repeat(18)));

  const row = within(screen.getByRole('button', {name: /Finished/}));
  expect(row.getByText('Sam')).toBeVisible();
  expect(row.getByText('+$30')).toBeVisible();
});

it('shows a halved past round as all square', async () => {
  await renderHome(buildFinish('H'.repeat(18)));

  expect(screen.getByText('All square')).toBeVisible();
});

it('mounts only the first rows of 500 past rounds', async () => {
  const snapshot = buildSnapshot(buildFinish('A'.repeat(18)));
  const summary = summarizeRound({...snapshot, role: 'host', canScore: false});

  await renderScene('Home', undefined, {
    prepare: ({dispatch}) => {
      for (let index = 0; index < 500; index++) {
        dispatch(roundArchived({...summary, id: buildUuid(index)}));
      }
    },
  });

  expect(screen.getAllByText('Guyan').length).toBeLessThan(30);
});
