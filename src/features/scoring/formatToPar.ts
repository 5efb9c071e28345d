import {translate} from 'i18n';

const TERMS = ['eagle', 'birdie', 'par', 'bogey', 'doubleBogey'] as const;
const PAR_INDEX = TERMS.indexOf('par');

/** "Birdie", "Double bogey" or "4 over". */
export function formatToPar(gross: number, par: number): string {
  const toPar = gross - par;
  const term =
    gross === 1
      ? 'holeInOne'
      : (TERMS[PAR_INDEX + toPar] ?? (toPar < 0 ? 'under' : 'over'));
  return translate(`round.stepper.toPar.${term}`, {count: Math.abs(toPar)});
}
