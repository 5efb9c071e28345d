import {ALEX} from 'test/factories';

import {findMatchingPlayer} from './findMatchingPlayer';

function buildPlayers(...names: string[]) {
  return names.map(name => ({...ALEX, name, isClaimed: false}));
}

it.each([
  ['sam', 'Sam'],
  ['jose', 'José'],
  ['Sam Reed', 'Sam'],
  ['Maya', 'Maya Lind'],
])('matches %j to %j', (displayName, expectedName) => {
  const players = buildPlayers('Sam', 'José', 'Maya Lind', 'Samantha');

  expect(findMatchingPlayer(players, displayName)?.name).toBe(expectedName);
});

it('offers nobody when two players share the first name', () => {
  const players = buildPlayers('Sam Reed', 'Sam Cole');

  expect(findMatchingPlayer(players, 'Sam')).toBeUndefined();
});

it('offers nobody when the matching player is claimed', () => {
  const players = [{...ALEX, isClaimed: true}];

  expect(findMatchingPlayer(players, ALEX.name)).toBeUndefined();
});
