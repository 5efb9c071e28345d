import type {Duel} from 'data/duels';
import type {Round} from 'data/redux/rounds';
import {translate} from 'i18n';

type Setup = 'holes' | 'startingHole' | 'currency';

/** Lists the ways in which the duel's terms differ from the joining round's own. */
export function listWarnings(
  duel: Pick<Duel, Setup>,
  round: Pick<Round, Setup>,
): string[] {
  const count = duel.holes.filter(({number, par, strokeIndex}) => {
    const ownHole = round.holes.find(hole => hole.number === number);
    return ownHole?.par !== par || ownHole.strokeIndex !== strokeIndex;
  }).length;
  return [
    count > 0 && translate('duels.invitation.cardDiffers', {count}),
    duel.startingHole !== round.startingHole &&
      translate('duels.invitation.startDiffers', {hole: duel.startingHole}),
    duel.currency !== round.currency &&
      translate('duels.invitation.currencyDiffers', {currency: duel.currency}),
  ].filter(warning => warning !== false);
}
