import Flag from 'lucide-react-native/icons/flag';
import {memo, useDeferredValue} from 'react';
import {View} from 'react-native';

import {BetList} from 'components/BetList';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {PlayerNets} from 'components/PlayerNets';
import {Text} from 'components/Text';
import {getCentsPerBet} from 'domain/nassau';
import {formatMoney, formatSettlement, type Match} from 'features/match';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';

import {Dock} from '../Dock';
import {useFinishRound} from '../finish/FinishProvider';
import {ResultDock} from '../finish/ResultDock';
import {useStyles} from './styles';

function NetCard({match}: {match: Match}) {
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

const Payout = memo(function PayoutView({
  match,
  isHost,
}: {
  match: Match;
  isHost: boolean;
}) {
  const styles = useStyles();
  const requestFinish = useFinishRound();
  const isComplete = match.result.holeResults.every(Boolean);
  return (
    <View style={styles.tab}>
      <BetList match={match} header={<NetCard match={match} />} />
      {match.isFinished && <ResultDock />}
      {isHost && !match.isFinished && (
        <Dock>
          <Button
            label={translate('round.finish.action')}
            icon={Flag}
            variant={isComplete ? 'primary' : 'secondary'}
            onPress={requestFinish}
            style={styles.finish}
          />
        </Dock>
      )}
    </View>
  );
});

export function PayoutTab() {
  const {round, match} = useLoadedRound();
  return (
    <Payout match={useDeferredValue(match)} isHost={round.role === 'host'} />
  );
}
