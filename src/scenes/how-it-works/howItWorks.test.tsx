import {screen} from '@testing-library/react-native';

import {renderScene} from 'test/renderScene';

import {createExampleMatch} from './exampleMatch';

it('scores the front nine as the text describes it', () => {
  const {bets} = createExampleMatch('USD').result;

  expect(bets.filter(bet => bet.segment === 'front')).toMatchObject([
    {kind: 'base', result: 'A'},
    {kind: 'press', startHole: 3, result: 'B'},
  ]);
});

it('ends the worked example with its payment', async () => {
  await renderScene('HowItWorks');

  expect(screen.getByText('Sam pays Maya $10')).toBeVisible();
});
