import {act, screen} from '@testing-library/react-native';

import {roundRemoved} from 'data/redux/rounds';
import {buildFinish} from 'test/buildFinish';
import {buildRoundScore, ROUND_ID} from 'test/factories';
import {renderRound} from 'test/roundScene';

function renderViewer(overrides: Parameters<typeof renderRound>[0] = {}) {
  return renderRound({role: 'viewer', ...overrides}, {scene: 'Viewer'});
}

it('has the five read-only tabs', async () => {
  await renderViewer();

  expect(
    screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel),
  ).toEqual(['Scorecard', 'Presses', 'Chat', 'Moments', 'Stream']);
});

it('has no way to enter a score', async () => {
  await renderViewer({holeWinners: 'A'});

  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('button', {name: /hole 1/})).toBeNull();
});

it('shows a score as its event arrives', async () => {
  const {fakeApi} = await renderViewer();
  const score = buildRoundScore({gross: 6});

  act(() =>
    fakeApi.emit({
      type: 'score',
      revision: 2,
      scores: [score],
      cardUpdatedAt: score.updatedAt,
    }),
  );

  expect(screen.getByLabelText('Alex, hole 1, 6')).toBeVisible();
});

it('says when the card last changed', async () => {
  const cardUpdatedAt = new Date(Date.now() - 12 * 60_000).toISOString();

  await renderViewer({holeWinners: 'A', cardUpdatedAt});

  expect(screen.getByText('Card updated 12 min ago')).toBeVisible();
});

it('shows the result of a finished round', async () => {
  await renderViewer(buildFinish('B'.repeat(18)));

  expect(screen.getByText('Sam wins $30')).toBeVisible();
});

it('says that the round is gone once it is deleted', async () => {
  const {dispatch} = await renderViewer();

  act(() => {
    dispatch(roundRemoved({roundId: ROUND_ID}));
  });

  expect(screen.getByText('Round not found')).toBeVisible();
});
