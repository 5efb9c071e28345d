import type {TermChange} from 'data/api/types';
import type {Notice, Round, ScoreChange} from 'data/redux/rounds';
import type {Score} from 'domain/nassau';
import {formatMoney} from 'features/match';
import {getErrorCodeText} from 'data/api/errorText';
import {translate} from 'i18n';

import {CLEARED, type CellValue} from './cells';

type NamedRound = Pick<Round, 'players' | 'currency'>;

export type NoticeText = {title: string; lines: string[]};

function getPlayerName({players}: NamedRound, playerId: string | null) {
  return players.find(player => player.id === playerId)?.name ?? '';
}

/** "5", "picked up" or "no score". */
export function formatCellValue({gross, isPickedUp}: CellValue): string {
  return isPickedUp
    ? translate('match.card.spokenPickedUp')
    : String(gross ?? translate('match.card.spokenEmpty'));
}

function formatTermValue(
  field: TermChange['field'],
  value: TermChange['value'],
  {currency}: NamedRound,
): string {
  if (typeof value === 'boolean') {
    return translate(value ? 'round.match.on' : 'round.match.off');
  }
  if (field === 'stakeCents') {
    return formatMoney(Number(value), currency);
  }
  if (value === 'off' || value === 'standard' || value === 'degenerate') {
    return translate(`setup.rules.modes.${value}`);
  }
  return String(value);
}

/** "Sam’s handicap: 17 to 15". */
export function describeTermChange(
  {field, playerId, previousValue, value}: TermChange,
  round: NamedRound,
): string {
  return translate(`round.notices.terms.${field}`, {
    name: getPlayerName(round, playerId),
    from: formatTermValue(field, previousValue, round),
    to: formatTermValue(field, value, round),
  });
}

function describeScoreChange(
  {settled, current}: ScoreChange,
  round: NamedRound,
): string {
  return translate('round.notices.scoreChange', {
    name: getPlayerName(round, current.playerId),
    hole: current.hole,
    from: formatCellValue(settled ?? CLEARED),
    to: formatCellValue(current),
  });
}

function describeLateScore(score: Score, round: NamedRound): string {
  return translate('round.notices.lateScore', {
    name: getPlayerName(round, score.playerId),
    hole: score.hole,
    value: formatCellValue(score),
  });
}

export function describeNotice(notice: Notice, round: NamedRound): NoticeText {
  switch (notice.kind) {
    case 'refused':
      return {
        title: translate(`round.notices.refused.${notice.writeType}`, {
          count: notice.holes.length,
          holes: notice.holes.join(', '),
        }),
        lines: [getErrorCodeText(notice.code)],
      };
    case 'finishConflict':
      return {
        title: translate('round.notices.finishConflict'),
        lines: [
          ...notice.changes.map(change => describeScoreChange(change, round)),
          translate('round.notices.finishAgain'),
        ],
      };
    case 'lateScores':
      return {
        title: translate('round.notices.lateScores', {
          count: notice.scores.length,
        }),
        lines: [
          ...notice.scores.map(score => describeLateScore(score, round)),
          translate('round.notices.reopenToEnter'),
        ],
      };
    case 'duel':
      return {
        title: translate(`duels.notices.${notice.status}.title`),
        lines: [translate(`duels.notices.${notice.status}.message`)],
      };
    case 'termsChanged':
      return {
        title: translate('round.notices.termsChanged'),
        lines: notice.changes.map(change => describeTermChange(change, round)),
      };
  }
}
