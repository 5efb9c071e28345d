import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {View} from 'react-native';

import {BetList} from 'components/BetList';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {ResultImage} from 'components/ResultImage';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {getLastScoredHole} from 'features/match';
import {translate} from 'i18n';
import {DuelTab} from 'scenes/duel';
import {SettlementSwitch} from 'scenes/duel/SettlementSwitch';
import {RoundBanners} from 'scenes/round/status/RoundBanners';
import {formatDate} from 'utils/dates';

import {ReopenSheet} from './ReopenSheet';
import {useStyles} from './styles';
import {useSettlementViewModel} from './useSettlementViewModel';

export function SettlementScreen() {
  const styles = useStyles();
  const viewModel = useSettlementViewModel();
  const {round, match} = viewModel;
  const [isReopening, setReopening] = useState(false);
  const [kind, setKind] = useState<'round' | 'duel'>('round');

  const header = (
    <>
      <Header title={translate('settlement.title')}>
        <IconButton
          icon={Table}
          label={translate('settlement.showScorecard')}
          onPress={() => viewModel.showRound()}
        />
      </Header>
      <View style={styles.banners}>
        <RoundBanners roundId={round.id} />
      </View>
    </>
  );

  if (!match.isFinished) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Flag}
          title={translate('settlement.notSettledTitle')}
          message={translate('settlement.notSettledMessage')}>
          <Button
            label={translate('settlement.backToRound')}
            onPress={() => viewModel.showRound()}
          />
        </EmptyState>
      </Screen>
    );
  }

  const duelSwitch = round.duel && (
    <View style={styles.duelSwitch}>
      <SettlementSwitch round={round} value={kind} onChange={setKind} />
    </View>
  );

  if (round.duel && kind === 'duel') {
    return (
      <Screen isScrollable={false} header={header}>
        {duelSwitch}
        <DuelTab roundId={round.id} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        label={translate('settlement.share')}
        icon={Share}
        isLoading={viewModel.isSharing}
        onPress={viewModel.shareImage}
      />
      {round.role !== 'viewer' && (
        <View style={styles.actions}>
          {round.role === 'host' && (
            <Button
              label={translate('settlement.reopen')}
              icon={Undo2}
              variant="secondary"
              onPress={() => setReopening(true)}
              style={styles.action}
            />
          )}
          <Button
            label={translate('settlement.rematch')}
            icon={Repeat}
            variant="secondary"
            onPress={viewModel.startRematch}
            style={styles.action}
          />
        </View>
      )}
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {duelSwitch}
      <BetList
        match={match}
        header={
          <>
            <ResultImage
              ref={viewModel.imageRef}
              match={match}
              caption={`${round.courseName} · ${formatDate(round.createdAt)}`}
            />
            <Text role="heading" variant="heading" style={styles.listTitle}>
              {translate('settlement.everyBet')}
            </Text>
          </>
        }
      />
      {isReopening && (
        <ReopenSheet
          initialHole={
            getLastScoredHole(round.scores, round.startingHole) ??
            round.startingHole
          }
          onConfirm={hole => {
            setReopening(false);
            viewModel.reopenHole(hole);
          }}
          onClose={() => setReopening(false)}
        />
      )}
    </Screen>
  );
}
