import type {Duel} from 'data/duels';
import {formatMoney} from 'features/match';
import {translate} from 'i18n';

/** "$5 Nassau · Two-man Best Ball". */
export function formatDuelTerms({format, stakeCents, currency}: Duel): string {
  return translate('duels.terms', {
    format: translate(`duels.formats.${format}.name`),
    stake: formatMoney(stakeCents, currency),
  });
}
