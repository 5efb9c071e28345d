import Clipboard from '@react-native-clipboard/clipboard';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {pressButton} from 'test/pressButton';
import {renderScene} from 'test/renderScene';
import {fillFields} from 'test/setupForm';

const INDEX_ROW = 'HCP 3 1 13 5 9 17 15 7 11 8 2 18 6 10 16 4 14 12';

beforeEach(async () => {
  await renderScene('NewRound');
  await pressButton('Edit card');
});

it('marks a new card as a placeholder', () => {
  expect(screen.getByText(/^Placeholder card/)).toBeVisible();
});

it('drops the placeholder mark after the first change', async () => {
  await fillFields({'Hole 1 par': '5'});

  expect(screen.queryByText(/^Placeholder card/)).toBeNull();
});

it('names both holes of a duplicate stroke index', async () => {
  await fillFields({'Hole 1 stroke index': '7'});

  expect(screen.getByText('Holes 1 and 7 share stroke index 7.')).toBeVisible();
});

it('keeps the value of a cell that is left without typing', () => {
  const cell = screen.getByLabelText('Hole 5 stroke index');

  fireEvent(cell, 'focus');
  fireEvent(cell, 'blur');

  expect(cell).toHaveDisplayValue('5');
});

it('spreads a row that is pasted into one cell', async () => {
  await fillFields({'Hole 1 stroke index': INDEX_ROW});

  expect(screen.getByLabelText('Hole 18 stroke index')).toHaveDisplayValue(
    '12',
  );
});

it('pastes a row from the clipboard', async () => {
  jest.mocked(Clipboard.getString).mockResolvedValueOnce(INDEX_ROW);

  await pressButton('Paste indexes');

  await waitFor(() =>
    expect(screen.getByLabelText('Hole 3 stroke index')).toHaveDisplayValue(
      '13',
    ),
  );
});

it('leaves the card unchanged when a pasted row is short', async () => {
  await fillFields({'Hole 1 stroke index': '3 1 13'});

  expect(screen.getByText(/^Found 3 numbers/)).toBeVisible();
  expect(screen.getByLabelText('Hole 1 stroke index')).toHaveDisplayValue('1');
});
