import {settleMatch, type Side} from 'domain/nassau';
import {match as strings} from 'i18n/en/match';
import {interpolate} from 'i18n/interpolate';

import {getLeader} from './betLabels';
import {formatMoney} from './money';
import {getSideNames, joinNames} from './names';
import {formatPlural} from './plural';
import type {Match, MatchPlayer} from './types';

export type Payment = {
  from: MatchPlayer;
  to: MatchPlayer;
  amount: string;
  /** "Sam pays Theo $80". */
  sentence: string;
};

/** Returns the net of each player on `side`; partners always have the same. */
export function getSideNetCents(
  {result, earlyEnd}: Pick<Match, 'result' | 'earlyEnd'>,
  side: Side,
): number {
  const [playerId = ''] = result.playerIdsBySide[side];
  return settleMatch(result, earlyEnd).netCentsByPlayer[playerId] ?? 0;
}

export function getPayments(match: Match): Payment[] {
  const {players, result, earlyEnd, currency} = match;
  return settleMatch(result, earlyEnd).settlementLines.flatMap(line => {
    const from = players.find(player => player.id === line.fromPlayerId);
    const to = players.find(player => player.id === line.toPlayerId);
    if (!from || !to) {
      return [];
    }
    const amount = formatMoney(line.amountCents, currency);
    const sentence = interpolate(strings.settlement.pays, {
      from: from.name,
      to: to.name,
      amount,
    });
    return [{from, to, amount, sentence}];
  });
}

export type SettlementSummary = {
  winner: Side | null;
  /** "Maya & Theo win" or "All square". */
  headline: string;
  /** What each winner receives, or null when nobody pays. */
  amount: string | null;
  hasSeveralWinners: boolean;
  earlyEndNote: string | null;
};

export function getSettlementSummary(match: Match): SettlementSummary {
  const winner = getLeader(getSideNetCents(match, 'A'));
  const names = winner ? getSideNames(match.players, winner) : [];
  return {
    winner,
    headline: winner
      ? formatPlural(strings.settlement.win, names.length, {
          names: joinNames(names),
        })
      : strings.settlement.allSquare,
    amount:
      winner && formatMoney(getSideNetCents(match, winner), match.currency),
    hasSeveralWinners: names.length > 1,
    earlyEndNote: match.earlyEnd && strings.settlement.earlyEnd[match.earlyEnd],
  };
}

/** "Maya & Theo win $80 each" or "All square". */
export function formatSettlement(match: Match): string {
  const {headline, amount, hasSeveralWinners} = getSettlementSummary(match);
  return [headline, amount, hasSeveralWinners && strings.settlement.each]
    .filter(Boolean)
    .join(' ');
}
