interface TimedScore {
  playerId: string;
  hole: number;
  updatedAt: string;
}

interface TimedRound {
  scores: TimedScore[];
  status: string;
  finishedAt: string | null;
  settlement: unknown;
}

/**
 * Returns a function that gives a round as it stood at an earlier time, so that the overlay does
 * not run ahead of the picture. It remembers the scores of every round passed to it, and so can
 * show the value that a correction replaced.
 */
export function createRoundHistory<Round extends TimedRound>() {
  type Score = Round['scores'][number];
  const versionsByCell = new Map<string, Score[]>();

  function findVersion(score: Score, timeMs: number): Score | undefined {
    const cell = `${score.playerId}/${score.hole}`;
    const olderVersions = (versionsByCell.get(cell) ?? []).filter(
      ({updatedAt}) => updatedAt < score.updatedAt,
    );
    const newestFirst = [score, ...olderVersions];
    versionsByCell.set(cell, newestFirst);
    return newestFirst.find(({updatedAt}) => Date.parse(updatedAt) <= timeMs);
  }

  return function getRoundAt(round: Round, timeMs: number): Round {
    const scores = round.scores.flatMap(
      score => findVersion(score, timeMs) ?? [],
    );
    const isFinishedLater =
      round.finishedAt !== null && Date.parse(round.finishedAt) > timeMs;
    return isFinishedLater
      ? {...round, scores, status: 'active', finishedAt: null, settlement: null}
      : {...round, scores};
  };
}
