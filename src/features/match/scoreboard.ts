import type {Side} from 'domain/nassau';
import {match as strings} from 'i18n/en/match';
import {interpolate} from 'i18n/interpolate';

import {formatBetStatus, formatSpokenBetStatus} from './betLabels';
import {formatNet} from './money';
import {getSideNames, joinNames} from './names';
import {getSideNetCents} from './settlement';
import type {Match} from './types';

const MAX_LISTED_NAMES = 2;

export type ScoreboardSide = {
  /** "Maya · Theo", or "Maya’s team" for a larger side. */
  names: string;
  /** The parts of `names`, for a layout that wraps between them. */
  nameList: string[];
  /** "A · +$20". */
  net: string;
};

export type ScoreboardData = {
  sides: Record<Side, ScoreboardSide>;
  /** The 18-hole bet: "A 3 UP". */
  status: string;
  /** "Thru 6". */
  progress: string;
  /** The whole board as a sentence, for screen readers. */
  spokenText: string;
};

function formatProgress({result, isFinished}: Match): string {
  if (isFinished) {
    return strings.scoreboard.final;
  }
  const count = result.holeResults.filter(Boolean).length;
  return count === 0
    ? strings.scoreboard.notStarted
    : interpolate(strings.scoreboard.thru, {count});
}

function describeSide(match: Match, side: Side) {
  const names = getSideNames(match.players, side);
  const net = formatNet(getSideNetCents(match, side), match.currency);
  const nameList =
    names.length > MAX_LISTED_NAMES
      ? [interpolate(strings.team, {name: names[0]})]
      : names;
  return {
    nameList,
    names: nameList.join(' · '),
    net: `${side} · ${net}`,
    spokenText: `${joinNames(names)} (${side}, ${net})`,
  };
}

export function getScoreboard(match: Match): ScoreboardData {
  const totalBet = match.result.bets.find(
    bet => bet.key === 'total' && bet.status !== 'pending',
  );
  const sides = {A: describeSide(match, 'A'), B: describeSide(match, 'B')};
  const progress = formatProgress(match);
  return {
    sides,
    status: totalBet ? formatBetStatus(totalBet) : strings.scoreboard.versus,
    progress,
    spokenText: interpolate(strings.scoreboard.spoken, {
      sideA: sides.A.spokenText,
      sideB: sides.B.spokenText,
      status: totalBet
        ? formatSpokenBetStatus(totalBet)
        : strings.spokenStatus.pending,
      progress,
    }),
  };
}
