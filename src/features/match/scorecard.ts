import {
  getRunningMargins,
  type Hole,
  isHoleInSegment,
  isScoreEntered,
  type Score,
  type Side,
} from 'domain/nassau';
import {match as strings} from 'i18n/en/match';
import {interpolate} from 'i18n/interpolate';

import {formatSpokenBetStatus, getLeader} from './betLabels';
import {getShortName, sortBySide} from './names';
import {formatPlural} from './plural';
import type {Match, MatchPlayer} from './types';

export type Nine = 'front' | 'back';

export type Card = {holes: readonly Hole[]; scores: readonly Score[]};

export type ScoreMark = 'doubleCircle' | 'circle' | 'square' | 'doubleSquare';

type CellContext = {
  hole: number;
  par: number;
  strokeCount: number;
  isWinner: boolean;
};

export type ScorecardCell = CellContext & {
  /** The gross, "X" for a pick-up, or empty. */
  text: string;
  mark: ScoreMark | null;
  /** Null unless strokes make it differ from the gross. */
  net: number | null;
  spokenText: string;
};

export type ScorecardRow = {
  player: MatchPlayer;
  shortName: string;
  cells: ScorecardCell[];
  /** The gross on this nine. A "+" marks a sum that leaves out a pick-up. */
  nineTotal: string;
  /** The gross on both nines, or empty until the other nine has a score. */
  roundTotal: string;
};

export type MatchCell = {
  hole: number;
  /** "A2", "AS", or empty where the nine's base bet did not count the hole. */
  text: string;
  leader: Side | null;
  spokenText: string;
};

export type Scorecard = {
  holes: Hole[];
  par: number;
  rows: ScorecardRow[];
  matchCells: MatchCell[];
};

export function getNine(hole: number): Nine {
  return isHoleInSegment(hole, 'front') ? 'front' : 'back';
}

export function formatStrokeCount(count: number): string {
  return formatPlural(strings.card.strokes, count);
}

function getScoreMark(toPar: number): ScoreMark | null {
  if (toPar < 0) {
    return toPar === -1 ? 'circle' : 'doubleCircle';
  }
  if (toPar > 0) {
    return toPar === 1 ? 'square' : 'doubleSquare';
  }
  return null;
}

function formatTotal(scores: readonly Score[]): string {
  const sum = scores.reduce((total, score) => total + (score.gross ?? 0), 0);
  if (sum === 0) {
    return '';
  }
  return scores.some(score => score.isPickedUp) ? `${sum}+` : String(sum);
}

/** Returns the parts of a cell that show `score`. */
export function getScoreDisplay(
  player: MatchPlayer,
  {hole, par, strokeCount, isWinner}: CellContext,
  score: Pick<Score, 'gross' | 'isPickedUp'> | undefined,
): Omit<ScorecardCell, keyof CellContext> {
  const gross = score?.gross ?? null;
  const net = gross !== null && strokeCount > 0 ? gross - strokeCount : null;
  const spokenParts = [
    interpolate(strings.card.spokenCell, {name: player.name, hole}),
    score?.isPickedUp
      ? strings.card.spokenPickedUp
      : String(gross ?? strings.card.spokenEmpty),
    strokeCount > 0 && formatStrokeCount(strokeCount),
    net !== null && interpolate(strings.card.spokenNet, {net}),
    isWinner && strings.card.spokenWinner,
  ];
  return {
    text: score?.isPickedUp ? strings.card.pickedUp : String(gross ?? ''),
    mark: gross === null ? null : getScoreMark(gross - par),
    net,
    spokenText: spokenParts.filter(Boolean).join(', '),
  };
}

function getCell(
  {result}: Match,
  player: MatchPlayer,
  {number, par}: Hole,
  score: Score | undefined,
): ScorecardCell {
  const index = number - 1;
  const countedIds = result.sideScores[player.team][index]?.countedPlayerIds;
  const context = {
    hole: number,
    par,
    strokeCount: result.strokesByPlayer[player.id]?.[index] ?? 0,
    isWinner:
      result.holeResults[index] === player.team &&
      Boolean(countedIds?.includes(player.id)),
  };
  return {...context, ...getScoreDisplay(player, context, score)};
}

function getMatchCell(hole: number, margin: number | null): MatchCell {
  if (margin === null) {
    return {hole, text: '', leader: null, spokenText: ''};
  }
  const leader = getLeader(margin);
  return {
    hole,
    text: leader ? `${leader}${Math.abs(margin)}` : strings.status.allSquare,
    leader,
    spokenText: interpolate(strings.card.spokenMatch, {
      hole,
      status: formatSpokenBetStatus({
        status: 'live',
        margin,
        holesRemaining: 0,
      }),
    }),
  };
}

/** Returns one nine of the card, with side A's rows first. */
export function getScorecard(card: Card, match: Match, nine: Nine): Scorecard {
  const holes = card.holes
    .filter(hole => isHoleInSegment(hole.number, nine))
    .sort((a, b) => a.number - b.number);
  const margins = getRunningMargins(match.result, nine);
  const rows = sortBySide(match.players).map(player => {
    const scores = card.scores.filter(
      score => score.playerId === player.id && isScoreEntered(score),
    );
    const nineScores = scores.filter(score => getNine(score.hole) === nine);
    return {
      player,
      shortName: getShortName(player, match.players),
      cells: holes.map(hole =>
        getCell(
          match,
          player,
          hole,
          nineScores.find(score => score.hole === hole.number),
        ),
      ),
      nineTotal: formatTotal(nineScores),
      roundTotal: nineScores.length < scores.length ? formatTotal(scores) : '',
    };
  });
  return {
    holes,
    par: holes.reduce((sum, hole) => sum + hole.par, 0),
    rows,
    matchCells: holes.map(({number}) =>
      getMatchCell(number, margins[number - 1] ?? null),
    ),
  };
}
