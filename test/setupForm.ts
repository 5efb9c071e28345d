import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {selectActiveRounds} from 'data/redux/rounds';

import type {TestDataLayer} from './createTestDataLayer';
import {pressButton} from './pressButton';

/** Replaces the text of each labelled field, and waits for the form to validate it. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export async function pressControl(
  role: 'radio' | 'checkbox' | 'switch',
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

export function fillSingles(overrides: Record<string, string> = {}) {
  return fillFields({
    'Course name': 'Cedar Ridge',
    'Player 1 name': 'Maya',
    'Player 1 handicap': '4',
    'Player 2 name': 'Sam',
    'Player 2 handicap': '10',
    ...overrides,
  });
}

export async function fillFourBall(overrides: Record<string, string> = {}) {
  await pressControl('radio', '4-Ball');
  await fillSingles({
    'Player 1 handicap': '10',
    'Player 2 name': 'Theo',
    'Player 2 handicap': '18',
    'Player 3 name': 'Jordan',
    'Player 3 handicap': '27',
    'Player 4 name': 'Sam',
    'Player 4 handicap': '39',
    ...overrides,
  });
}

export async function openMatchRules(): Promise<void> {
  await pressButton('Next: Match Rules');
  await screen.findByRole('heading', {name: 'Match Rules'});
}

/** Submits both steps and returns the round that they created. */
export async function startRound({getState}: Pick<TestDataLayer, 'getState'>) {
  await openMatchRules();
  await pressButton('Start');
  await waitFor(() => expect(selectActiveRounds(getState())).toHaveLength(1));
  return selectActiveRounds(getState())[0];
}
