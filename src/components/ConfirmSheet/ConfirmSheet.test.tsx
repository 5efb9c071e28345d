import {render, screen, userEvent} from '@testing-library/react-native';

import {ConfirmSheet} from '.';

function renderSheet() {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(
    <ConfirmSheet
      isOpen
      title="Delete this round?"
      message="It goes for everyone."
      confirmLabel="Delete"
      {...handlers}
    />,
  );
  return handlers;
}

it('confirms when the confirm button is pressed', async () => {
  const {onConfirm} = renderSheet();

  await userEvent.press(await screen.findByRole('button', {name: 'Delete'}));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('cancels when the sheet is closed', async () => {
  const {onCancel} = renderSheet();

  await userEvent.press(await screen.findByRole('button', {name: 'Close'}));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
