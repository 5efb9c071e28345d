import {Text} from 'components/Text';
import type {Bet} from 'domain/nassau';
import {formatBetHoles, formatBetKind} from 'features/match';

/** "Press · Holes 3–9". */
export function BetTitle({bet}: {bet: Bet}) {
  return (
    <Text variant="strong">
      {formatBetKind(bet)}
      <Text variant="label" color="textSecondary">
        {` · ${formatBetHoles(bet)}`}
      </Text>
    </Text>
  );
}
