import {randomUUID} from 'node:crypto';

import type {Side} from 'domain/nassau';
import {buildScores, COURSES} from 'test/nassau';

import {hostRound, type HostedRoundOptions} from './api';

export const MID_PINES = {courseName: 'Mid Pines', holes: COURSES[1]?.holes};

type Golfer = {
  name: string;
  handicapIndex: number;
  team: Side;
  card: (number | 'X')[];
};

/**
 * A 4-Ball at Mid Pines. At 90% the strokes are 0, 7, 3 and 11, and the holes
 * go AAHBAAHHB AHBHAHAAA. Every score has a key in the entry panel.
 */
export const GOLFERS: Golfer[] = [
  {
    name: 'Maya',
    handicapIndex: 4,
    team: 'A',
    card: [4, 2, 4, 5, 4, 4, 4, 3, 5, 5, 3, 5, 3, 4, 5, 4, 4, 4],
  },
  {
    name: 'Theo',
    handicapIndex: 12,
    team: 'A',
    card: [5, 4, 5, 5, 7, 6, 5, 4, 5, 6, 4, 5, 4, 5, 6, 5, 4, 5],
  },
  {
    name: 'Jordan',
    handicapIndex: 8,
    team: 'B',
    card: [5, 3, 4, 4, 6, 7, 5, 3, 4, 7, 3, 4, 4, 5, 5, 5, 5, 5],
  },
  {
    name: 'Sam',
    handicapIndex: 17,
    team: 'B',
    card: [6, 5, 5, 6, 7, 'X', 6, 4, 6, 7, 5, 6, 4, 6, 7, 6, 5, 6],
  },
];

/** Returns the golfers' scores on `hole`, in the form that `scoreHole` takes. */
export function getHoleScores(hole: number): Record<string, number | 'X'> {
  return Object.fromEntries(
    GOLFERS.map(({name, card}) => [name, card[hole - 1] ?? 'X']),
  );
}

/** Hosts the 4-Ball for $5 with Standard presses and `holeCount` holes scored. */
export async function hostFourBall(
  holeCount: number,
  {names = [], ...options}: HostedRoundOptions & {names?: string[]} = {},
) {
  const players = GOLFERS.map(({name, handicapIndex, team}, index) => ({
    id: randomUUID(),
    name: names[index] ?? name,
    handicapIndex,
    team,
  }));
  const {host, round} = await hostRound({
    ...MID_PINES,
    format: 'fourball',
    allowancePct: 90,
    stakeCents: 500,
    autoPressMode: 'standard',
    players,
    ...options,
  });
  const scores = players.flatMap(({id}, index) =>
    buildScores(id, GOLFERS[index]?.card.slice(0, holeCount) ?? []),
  );
  if (scores.length > 0) {
    await host.writeScores(round, scores);
  }
  return {host, round};
}
