import {View} from 'react-native';

import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {PlayerNets} from 'components/PlayerNets';
import {Text} from 'components/Text';
import {getCentsPerBet} from 'domain/nassau';
import {formatMoney, formatSettlement, type Match} from 'features/match';
import {translate} from 'i18n';

/** Each player's net from the closed bets, and the result if the live ones ended now. */
export function NetCard({match}: {match: Match}) {
  const {isFinished, result} = match;
  const hasLiveBets =
    !isFinished && result.bets.some(bet => bet.status === 'live');
  const centsPerBet = getCentsPerBet(
    result.stakeCents,
    result.playerIdsBySide.B.length,
  );
  return (
    <Card
      title={translate(
        isFinished ? 'round.payout.finalNet' : 'round.payout.runningNet',
      )}>
      <PlayerNets match={match} />
      <Text variant="caption" color="textSecondary" align="center">
        {translate('round.payout.perBet', {
          amount: formatMoney(centsPerBet, match.currency),
        })}
      </Text>
      {hasLiveBets && (
        <>
          <Divider />
          <View>
            <Text variant="caption" color="textSecondary" align="center">
              {translate('round.payout.projected')}
            </Text>
            <Text variant="strong" color="gold" align="center">
              {formatSettlement({...match, earlyEnd: 'pay'})}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}
