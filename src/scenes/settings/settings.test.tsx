import {fireEvent, screen} from '@testing-library/react-native';

import {
  blockAuthor,
  selectBlockedAuthors,
  selectDisplayName,
  selectThemeName,
  setDisplayName,
} from 'data/redux/preferencesSlice';
import {selectActiveRounds} from 'data/redux/rounds';
import {
  saveCourse,
  savePlayers,
  selectSavedCourses,
  selectSavedPlayers,
} from 'data/redux/savedSetupSlice';
import {buildSnapshot} from 'test/factories';
import {failWithNetworkError} from 'test/fakeApi';
import {pressButton} from 'test/pressButton';
import {renderScene} from 'test/renderScene';
import {fillFields, pressControl} from 'test/setupForm';

function renderSettings() {
  const round = buildSnapshot();
  return renderScene('Settings', undefined, {
    rounds: [round],
    prepare: ({dispatch}) => {
      dispatch(setDisplayName('Alex'));
      dispatch(saveCourse({name: 'Guyan', holes: round.holes}));
      dispatch(savePlayers([{name: 'Theo', handicapIndex: 12}]));
      dispatch(blockAuthor({authorId: 'author', name: 'Morgan'}));
    },
  });
}

it('switches to the Sunlight theme', async () => {
  const {getState} = await renderSettings();

  await pressControl('radio', 'Sunlight');

  expect(selectThemeName(getState())).toBe('sunlight');
});

it.each([
  [' Maya  Lind ', 'Maya Lind'],
  ['', ''],
])('saves the display name %j as %j', async (text, expectedName) => {
  const {getState} = await renderSettings();

  await fillFields({'Display name': text});

  expect(selectDisplayName(getState())).toBe(expectedName);
});

it('keeps the saved name while the typed one is too long', async () => {
  const {getState} = await renderSettings();

  await fillFields({'Display name': 'M'.repeat(25)});

  expect(screen.getByText('Use 24 characters or fewer.')).toBeVisible();
  expect(selectDisplayName(getState())).toBe('Alex');
});

it.each([
  ['Saved courses', 'Remove', 'Guyan', selectSavedCourses],
  ['Saved players', 'Remove', 'Theo', selectSavedPlayers],
  ['Blocked people', 'Unblock', 'Morgan', selectBlockedAuthors],
])('empties %s after asking', async (title, action, name, selectItems) => {
  const {getState} = await renderSettings();
  await pressButton(new RegExp(title));
  await pressButton(`${action} ${name}`);

  fireEvent.press(await screen.findByLabelText(action));

  expect(selectItems(getState())).toEqual([]);
});

it('deletes everything and returns to an empty Home', async () => {
  const {fakeApi, getState} = await renderSettings();
  fakeApi.on('DELETE /devices/me', () => null);
  await pressButton(/Delete my data/);

  await pressButton('Delete everything');

  expect(await screen.findByText('No rounds yet')).toBeVisible();
  expect(selectSavedPlayers(getState())).toEqual([]);
});

it('deletes nothing when the server cannot be reached', async () => {
  const {fakeApi, getState} = await renderSettings();
  fakeApi.on('DELETE /devices/me', failWithNetworkError);
  await pressButton(/Delete my data/);

  await pressButton('Delete everything');

  expect(await screen.findByText(/^Nothing was deleted/)).toBeVisible();
  expect(selectActiveRounds(getState())).toHaveLength(1);
});
