import {HOLE_COUNT, isScoreEntered} from './holes';
import type {Outcome, SideInput, SideScore} from './types';

/** A pick-up's net: worse than any holed score, and equal to another pick-up. */
const PICKED_UP = Infinity;

type PlayerCard = {playerId: string; nets: (number | null)[]};

/** How many of a side's lowest nets are added to make its hole score. */
export type CountedScoreCount = 1 | 2;

function buildCards(
  {players, scores}: SideInput,
  strokesByPlayer: Record<string, number[]>,
): PlayerCard[] {
  return players.map(({id: playerId}) => {
    const strokes = strokesByPlayer[playerId];
    const nets = new Array<number | null>(HOLE_COUNT).fill(null);
    for (const score of scores) {
      if (score.playerId === playerId && isScoreEntered(score)) {
        const index = score.hole - 1;
        nets[index] =
          score.isPickedUp || score.gross === null
            ? PICKED_UP
            : score.gross - (strokes?.[index] ?? 0);
      }
    }
    return {playerId, nets};
  });
}

function scoreHole(
  cards: PlayerCard[],
  holeIndex: number,
  countedScoreCount: CountedScoreCount,
): SideScore | null {
  let lowest = PICKED_UP;
  let secondLowest = PICKED_UP;
  for (const card of cards) {
    const net = card.nets[holeIndex] ?? null;
    if (net === null) {
      return null;
    }
    secondLowest = Math.min(secondLowest, Math.max(lowest, net));
    lowest = Math.min(lowest, net);
  }

  const highestCounted = countedScoreCount === 1 ? lowest : secondLowest;
  if (highestCounted === PICKED_UP) {
    return {net: null, countedPlayerIds: []};
  }
  return {
    net: countedScoreCount === 1 ? lowest : lowest + secondLowest,
    // Players who tie for a counted score are all listed.
    countedPlayerIds: cards
      .filter(card => (card.nets[holeIndex] ?? PICKED_UP) <= highestCounted)
      .map(card => card.playerId),
  };
}

/** Returns one side's score on each hole. Index 0 is hole 1. */
export function scoreSide(
  side: SideInput,
  strokesByPlayer: Record<string, number[]>,
  countedScoreCount: CountedScoreCount,
): (SideScore | null)[] {
  const cards = buildCards(side, strokesByPlayer);
  const sideScores: (SideScore | null)[] = [];
  for (let holeIndex = 0; holeIndex < HOLE_COUNT; holeIndex++) {
    sideScores.push(
      cards.length > 0 ? scoreHole(cards, holeIndex, countedScoreCount) : null,
    );
  }
  return sideScores;
}

export function decideHole(
  scoreA: SideScore | null,
  scoreB: SideScore | null,
): Outcome | null {
  if (!scoreA || !scoreB) {
    return null;
  }
  const netA = scoreA.net ?? PICKED_UP;
  const netB = scoreB.net ?? PICKED_UP;
  if (netA === netB) {
    return 'halved';
  }
  return netA < netB ? 'A' : 'B';
}
