import {buildRoundSetup, FOUR_BALL} from 'test/factories';

import {PLACEHOLDER_CARD, replaceCells} from './card';
import {
  createRematchValues,
  roundFormSchema,
  toFormValues,
  type RoundFormValues,
} from './roundForm';

const SINGLES_VALUES = toFormValues(buildRoundSetup());

function parseForm(overrides: Partial<RoundFormValues>) {
  return roundFormSchema.safeParse({...SINGLES_VALUES, ...overrides});
}

function getMessages(overrides: Partial<RoundFormValues>) {
  return parseForm(overrides).error?.issues.map(issue => issue.message);
}

function buildPlayers(...texts: [name: string, handicap: string][]) {
  return texts.map(([name, handicap], index) => ({
    id: String(index),
    name,
    handicap,
  }));
}

it.each([
  ['Singles', buildRoundSetup({stakeCents: 1_000_000, startingHole: 10})],
  ['4-Ball', buildRoundSetup({...FOUR_BALL, allowancePct: 75})],
])('restores a %s set-up from its form values', (_format, setup) => {
  expect(setup).toMatchObject(roundFormSchema.parse(toFormValues(setup)));
});

it('fixes the allowance at 100% for Singles', () => {
  expect(parseForm({fourballAllowancePct: 80}).data?.allowancePct).toBe(100);
});

it('ignores the hidden partners of a Singles round', () => {
  const players = buildPlayers(['Maya', '4'], ['Sam', '9'], ['Sam', '+2']);

  expect(parseForm({players}).data?.players).toHaveLength(2);
});

it('collapses the whitespace of a pasted name', () => {
  expect(parseForm({courseName: ' Cedar\t\u00a0Ridge\r\n'}).data).toMatchObject(
    {
      courseName: 'Cedar Ridge',
    },
  );
});

it('counts an emoji as one character of a name', () => {
  const players = buildPlayers([`${'M'.repeat(23)}🦅`, '4'], ['Sam', '9']);

  expect(getMessages({players})).toBeUndefined();
});

it('rejects a name of 25 characters', () => {
  const players = buildPlayers(['M'.repeat(25), '4'], ['Sam', '9']);

  expect(getMessages({players})).toEqual(['Use 24 characters or fewer.']);
});

it('reports a duplicate name together with an invalid handicap', () => {
  const players = buildPlayers(['Sam', '60'], ['sam ', '9']);

  expect(getMessages({players})).toEqual([
    'A handicap is between 0 and 54.',
    'Two players are called sam. Add an initial.',
  ]);
});

it('does not report two empty names as duplicates', () => {
  const players = buildPlayers(['', '4'], ['', '9']);

  expect(getMessages({players})).toEqual(['Enter a name.', 'Enter a name.']);
});

it.each([
  ['par', ['7'], 'Par is 3 to 6. Check hole 1.'],
  ['par', ['', ''], '2 holes need a par.'],
  [
    'strokeIndex',
    ['0', '19'],
    'A stroke index is 1 to 18. Check holes 1 and 2.',
  ],
  ['strokeIndex', ['7', '7'], 'Holes 1, 2 and 7 share stroke index 7.'],
] as const)('rejects a %s row that starts with %j', (row, texts, message) => {
  const card = replaceCells(PLACEHOLDER_CARD, row, 0, [...texts]);

  expect(getMessages({card})).toEqual([message]);
});

it('gives the players of a rematch new ids', () => {
  const setup = buildRoundSetup();

  const {players} = createRematchValues(setup);

  expect(players.map(({id}) => id)).not.toContain(setup.players[0]?.id);
});
