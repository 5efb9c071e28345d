import {findOpenSlot, swapPartners} from './playerSlots';

function buildSlots(...names: string[]) {
  return names.map(name => ({id: name, name, handicap: ''}));
}

describe('swapPartners', () => {
  it('pairs the first player with each of the others in turn', () => {
    const once = swapPartners(buildSlots('Maya', 'Jordan', 'Theo', 'Sam'));
    const twice = swapPartners(once);
    const thrice = swapPartners(twice);

    expect([once, twice, thrice].map(slots => slots[2]?.name)).toEqual([
      'Jordan',
      'Sam',
      'Theo',
    ]);
  });
});

describe('findOpenSlot', () => {
  it('fills side A before side B in a 4-Ball', () => {
    expect(
      findOpenSlot(buildSlots('Maya', '', '', ''), 'fourball', 'Sam'),
    ).toBe(2);
  });

  it('prefers the slot in which the name is being typed', () => {
    expect(findOpenSlot(buildSlots('', 'sa', '', ''), 'singles', 'Sam')).toBe(
      1,
    );
  });

  it('never replaces another typed name', () => {
    const slots = buildSlots('Maya', 'Theo', '', '');

    expect(findOpenSlot(slots, 'singles', 'Sam')).toBeUndefined();
  });
});
