import {type Bet, compareResults, type MatchResult} from 'domain/nassau';
import {
  formatBetHoles,
  formatNet,
  getLeader,
  getSideNames,
  getSideNetCents,
  joinNames,
  type Match,
} from 'features/match';
import {translate} from 'i18n';

export type EditDescription = {
  outcome: MatchResult['holeResults'][number];
  /** "Maya wins hole 2". */
  headline: string;
  /** The presses and the money that changed, or null. */
  detail: string | null;
  hasNewPress: boolean;
};

function formatHoleResult({result, players}: Match, hole: number): string {
  const outcome = result.holeResults[hole - 1];
  if (!outcome) {
    return translate('round.feedback.undecided', {hole});
  }
  if (outcome === 'halved') {
    return translate('round.feedback.halved', {hole});
  }
  const names = getSideNames(players, outcome);
  return translate('round.feedback.won', {
    count: names.length,
    names: joinNames(names),
    hole,
  });
}

function formatPresses(
  presses: readonly Bet[],
  change: 'Opened' | 'Added' | 'Removed',
): string | null {
  const [press] = presses;
  if (!press) {
    return null;
  }
  return presses.length === 1
    ? translate(`round.feedback.press${change}`, {
        segment: translate(`match.shortSegments.${press.segment}`),
        holes: formatBetHoles(press),
      })
    : translate(`round.feedback.presses${change}`, {count: presses.length});
}

/** "Maya +$10" or "A +$10 each" for the side that gained, or null when no money moved. */
function formatMoneyChange(before: Match, after: Match): string | null {
  const gainCents = getSideNetCents(after, 'A') - getSideNetCents(before, 'A');
  const gainingSide = getLeader(gainCents);
  if (!gainingSide) {
    return null;
  }
  const names = getSideNames(after.players, gainingSide);
  return translate('round.feedback.money', {
    count: names.length,
    name: joinNames(names),
    side: gainingSide,
    amount: formatNet(Math.abs(gainCents), after.currency),
  });
}

function joinDetails(details: (string | null)[]): string | null {
  return details.filter(Boolean).join(' · ') || null;
}

/** Says which presses and how much money differ between two versions of a match. */
export function describeCorrection(before: Match, after: Match): string {
  const change = compareResults(before.result, after.result);
  const presses = joinDetails([
    formatPresses(change.removedPresses, 'Removed'),
    formatPresses(change.addedPresses, 'Added'),
  ]);
  const money = formatMoneyChange(before, after);
  return (
    joinDetails([
      presses,
      money ?? (presses && translate('round.feedback.noMoneyChange')),
    ]) ?? translate('round.feedback.nothingChanged')
  );
}

/** Describes a score edit on `hole`, or returns null while the hole stays undecided. */
export function describeEdit(
  before: Match,
  after: Match,
  hole: number,
): EditDescription | null {
  const wasDecided = Boolean(before.result.holeResults[hole - 1]);
  const outcome = after.result.holeResults[hole - 1] ?? null;
  if (!wasDecided && !outcome) {
    return null;
  }
  const {addedPresses, removedPresses} = compareResults(
    before.result,
    after.result,
  );
  const result = formatHoleResult(after, hole);
  const hasNewPress = addedPresses.length > 0;
  if (wasDecided) {
    return {
      outcome,
      hasNewPress,
      headline: translate('round.feedback.corrected', {result}),
      detail: describeCorrection(before, after),
    };
  }
  return {
    outcome,
    hasNewPress,
    headline: result,
    // Filling in a skipped hole can also remove the presses that followed it.
    detail: joinDetails([
      formatPresses(addedPresses, 'Opened'),
      formatPresses(removedPresses, 'Removed'),
      formatMoneyChange(before, after),
    ]),
  };
}
