import {act, fireEvent, screen} from '@testing-library/react-native';

import {delay} from 'utils/delay';

import {buildSnapshot, ROUND_ID} from './factories';
import {type RenderOptions, renderScene} from './renderScene';

/** Matches the label of a press's row in a list of bets. */
export const ANY_PRESS = /^(Front nine|Back nine|Total), Press, /;

/** Renders a scene of the round that `buildSnapshot(overrides)` builds. */
export function renderRound(
  overrides: Parameters<typeof buildSnapshot>[0] = {},
  {
    scene = 'Round',
    ...options
  }: RenderOptions & {scene?: 'Round' | 'Viewer' | 'Settlement'} = {},
) {
  return renderScene(
    scene,
    {roundId: ROUND_ID},
    {...options, rounds: [buildSnapshot(overrides)]},
  );
}

export function openTab(name: string): void {
  fireEvent.press(screen.getByRole('tab', {name}));
}

/** A score is saved in the task after its tap. */
export function waitForSave(): Promise<void> {
  return act(() => delay(0));
}

/** Taps keys of the entry panel by their labels, such as "Alex 4". */
export async function tapKeys(...names: string[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(screen.getByRole('radio', {name}));
    await waitForSave();
  }
}
