import {createRoundHistory} from './roundHistory';

const toTimestamp = (seconds: number) => new Date(seconds * 1000).toISOString();

function buildRound(
  gross: number,
  scoredAtSeconds: number,
  finishedAtSeconds?: number,
) {
  return {
    scores: [
      {
        playerId: 'maya',
        hole: 1,
        gross,
        updatedAt: toTimestamp(scoredAtSeconds),
      },
    ],
    status: finishedAtSeconds ? 'finished' : 'active',
    finishedAt: finishedAtSeconds ? toTimestamp(finishedAtSeconds) : null,
    settlement: null,
  };
}

const createHistory = createRoundHistory<ReturnType<typeof buildRound>>;

it('hides a score until the picture reaches it', () => {
  expect(createHistory()(buildRound(4, 100), 99_000).scores).toEqual([]);
});

it('shows a score once the picture reaches it', () => {
  expect(createHistory()(buildRound(4, 100), 100_000).scores).toMatchObject([
    {gross: 4},
  ]);
});

it('shows the replaced score until the picture reaches the correction', () => {
  const getRoundAt = createHistory();
  getRoundAt(buildRound(4, 100), 105_000);

  expect(getRoundAt(buildRound(5, 120), 110_000).scores).toMatchObject([
    {gross: 4},
  ]);
});

it('hides the finish until the picture reaches it', () => {
  expect(createHistory()(buildRound(4, 100, 120), 110_000).status).toBe(
    'active',
  );
});
