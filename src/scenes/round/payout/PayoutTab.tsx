import Flag from 'lucide-react-native/icons/flag';
import {memo, useDeferredValue} from 'react';
import {View} from 'react-native';

import {BetList} from 'components/BetList';
import {Button} from 'components/Button';
import {NetCard} from 'components/NetCard';
import type {Match} from 'features/match';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';

import {Dock} from '../Dock';
import {useFinishRound} from '../finish/FinishProvider';
import {ResultDock} from '../finish/ResultDock';
import {useStyles} from './styles';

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
