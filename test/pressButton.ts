import {act, fireEvent, screen} from '@testing-library/react-native';

/** Waits for a button, which a sheet presents a moment later, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', {name});
  // `press` returns the handler's promise, which can last as long as a recording.
  await act(async () => {
    fireEvent.press(button);
  });
}
