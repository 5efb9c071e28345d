import {buildTerms} from 'test/nassau';

import {allocateStrokes, getCourseStrokes, getStrokesReceived} from '.';

it.each([
  [45, 70, 32],
  [5, 90, 5],
  [12.4, 100, 12],
  [12.5, 100, 13],
  [0, 90, 0],
  [54, 50, 27],
])(
  'rounds handicap %d at %d%% half up to %d',
  (handicapIndex, allowancePct, expectedStrokes) => {
    expect(getCourseStrokes(handicapIndex, allowancePct)).toBe(expectedStrokes);
  },
);

it('rounds each player before subtracting the lowest', () => {
  const players = [10, 18, 27, 39].map(handicapIndex => ({handicapIndex}));

  expect(getStrokesReceived(players, 90)).toEqual([0, 7, 15, 26]);
});

it('starts again at index 1 above 18 strokes', () => {
  const {holes} = buildTerms();
  const players = [
    {id: 'low', handicapIndex: 0},
    {id: 'high', handicapIndex: 20},
  ];

  expect(allocateStrokes(players, 100, holes).high).toEqual(
    holes.map(hole => (hole.strokeIndex <= 2 ? 2 : 1)),
  );
});

it('places strokes by hole number whatever the order of holes', () => {
  const {holes} = buildTerms();
  const players = [
    {id: 'low', handicapIndex: 0},
    {id: 'high', handicapIndex: 7},
  ];

  expect(allocateStrokes(players, 100, [...holes].reverse())).toEqual(
    allocateStrokes(players, 100, holes),
  );
});
