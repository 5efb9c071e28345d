import {screen} from '@testing-library/react-native';

import {selectChatItems} from 'data/redux/chat';
import {selectDisplayName, setDisplayName} from 'data/redux/preferencesSlice';
import {buildSnapshot, ROUND_ID} from 'test/factories';
import {failWithNetworkError} from 'test/fakeApi';
import {pressButton} from 'test/pressButton';
import {renderElement} from 'test/renderScene';
import {fillFields} from 'test/setupForm';

import {ChatTab} from '.';

/** Renders the host's Chat tab. Its messages stay in the outbox. */
function renderChat(displayName = '') {
  return renderElement(<ChatTab roundId={ROUND_ID} isActive />, {
    rounds: [buildSnapshot()],
    prepare({dispatch, fakeApi}) {
      dispatch(setDisplayName(displayName));
      fakeApi.on('POST /rounds/:id/chat', failWithNetworkError);
    },
  });
}

it('shows a host with no display name the name they would post under', async () => {
  await renderChat();

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex');
});

it('does not ask for a name that is already saved', async () => {
  await renderChat('Maya');

  expect(screen.queryByLabelText('Your name')).toBeNull();
});

it('saves a pasted name without its control characters', async () => {
  const {getState} = await renderChat();
  await fillFields({'Your name': ' Maya\u000b\tChen ', Message: 'Hello'});

  await pressButton('Send');

  expect(selectDisplayName(getState())).toBe('Maya Chen');
});

it('sends a pasted message without its control characters', async () => {
  const {getState} = await renderChat('Maya');
  await fillFields({Message: 'Nice\u000bputt'});

  await pressButton('Send');

  expect(selectChatItems(getState(), ROUND_ID)).toMatchObject([
    {text: 'Nice putt'},
  ]);
});
