import {
  type Bet,
  getBetNetCents,
  getPaidOutcome,
  type Side,
} from 'domain/nassau';
import {match as strings} from 'i18n/en/match';
import {interpolate} from 'i18n/interpolate';

import {formatBetHoles} from './holeLabels';
import {formatNet} from './money';
import {formatPlural} from './plural';
import type {Match} from './types';

export type BetStanding = Pick<Bet, 'status' | 'margin' | 'holesRemaining'>;

/** Returns the side that is up at `margin`, or null when all square. */
export function getLeader(margin: number): Side | null {
  if (margin === 0) {
    return null;
  }
  return margin > 0 ? 'A' : 'B';
}

function formatStanding(
  {status, margin, holesRemaining}: BetStanding,
  templates: typeof strings.status,
): string {
  if (status === 'pending') {
    return templates.pending;
  }
  if (margin === 0) {
    return templates.allSquare;
  }
  const isClosedEarly = status === 'closed' && holesRemaining > 0;
  return interpolate(isClosedEarly ? templates.closedEarly : templates.up, {
    side: getLeader(margin),
    lead: Math.abs(margin),
    remaining: holesRemaining,
  });
}

/** "–", "AS", "A 2 UP", or "A 3&2" for a bet that closed early. */
export function formatBetStatus(bet: BetStanding): string {
  return formatStanding(bet, strings.status);
}

/** The status in words, for screen readers. */
export function formatSpokenBetStatus(bet: BetStanding): string {
  return formatStanding(bet, strings.spokenStatus);
}

/** The key of the theme's `TONES`: tinted while live, solid once closed. */
export function getBetTone({status, margin}: BetStanding) {
  const leader = getLeader(margin);
  if (!leader) {
    return 'neutral';
  }
  return status === 'closed'
    ? (`side${leader}Solid` as const)
    : (`side${leader}` as const);
}

/** "Base bet" or "Press". */
export function formatBetKind(bet: Pick<Bet, 'kind'>): string {
  return strings.bet[bet.kind];
}

/** "Front nine, Press, Holes 3–9": names a bet outside its segment's list. */
export function formatBetName(bet: Bet): string {
  return [
    strings.segments[bet.segment],
    formatBetKind(bet),
    formatBetHoles(bet),
  ].join(', ');
}

export function formatBetCount(count: number): string {
  return formatPlural(strings.bet.count, count);
}

/** "4 to play", "Dormie · 2 to play", "Closed", or what an early end did. */
export function formatBetProgress(
  bet: Bet,
  earlyEnd: Match['earlyEnd'],
): string {
  if (bet.status === 'closed') {
    return strings.bet.closed;
  }
  if (earlyEnd) {
    return getPaidOutcome(bet, earlyEnd)
      ? strings.bet.paidAsItStood
      : strings.bet.void;
  }
  if (bet.status === 'pending') {
    return strings.bet.notStarted;
  }
  return interpolate(bet.isDormie ? strings.bet.dormie : strings.bet.toPlay, {
    count: bet.holesRemaining,
  });
}

/** "Auto · B was 2 down after 2", or null for a base bet. */
export function formatPressReason({openedBy, openedAt}: Bet): string | null {
  if (!openedBy || !openedAt) {
    return null;
  }
  const trailingSide = getLeader(-openedAt.margin);
  return interpolate(
    trailingSide ? strings.bet.openedDown : strings.bet.openedLevel,
    {
      openedBy: strings.bet[openedBy],
      side: trailingSide,
      deficit: Math.abs(openedAt.margin),
      hole: openedAt.afterHole,
    },
  );
}

/** "On the base bet" or "On the press from 3", or null for a base bet. */
export function formatBetParent({parentKey, depth}: Bet): string | null {
  if (parentKey === null) {
    return null;
  }
  // A press's key ends with its start hole.
  return depth === 1
    ? strings.bet.onBase
    : interpolate(strings.bet.onPress, {hole: parentKey.split('/').pop()});
}

/** Says that Standard mode pressed another bet instead, or returns null. */
export function formatPassedOver({passedOverAt}: Bet): string | null {
  return (
    passedOverAt &&
    interpolate(strings.bet.passedOver, {hole: passedOverAt.afterHole})
  );
}

/** "A +$10" (per player) or "Halved", or null while the bet pays nothing yet. */
export function formatBetPayout(
  bet: Bet,
  {result, currency, earlyEnd}: Match,
): string | null {
  const outcome = getPaidOutcome(bet, earlyEnd);
  if (!outcome) {
    return null;
  }
  if (outcome === 'halved') {
    return strings.bet.halved;
  }
  return interpolate(strings.bet.wonBy, {
    side: outcome,
    amount: formatNet(getBetNetCents(result, bet, outcome, earlyEnd), currency),
  });
}
