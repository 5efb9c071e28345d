import {getSideNames, joinNames} from './names';

function getShortNames(...names: string[]): string[] {
  return getSideNames(
    names.map(name => ({id: name, name, team: 'A'})),
    'A',
  );
}

it('keeps a short name whole', () => {
  expect(getShortNames('Big Al')).toEqual(['Big Al']);
});

it('shortens a long name to its first word', () => {
  expect(getShortNames('Maya Montgomery')).toEqual(['Maya']);
});

it('uses the last word when two players share a first', () => {
  expect(getShortNames('Chris Montgomery', 'Chris Alexander')).toEqual([
    'Montgomery',
    'Alexander',
  ]);
});

it('joins three names with a comma and an ampersand', () => {
  expect(joinNames(['Maya', 'Theo', 'Sam'])).toBe('Maya, Theo & Sam');
});
