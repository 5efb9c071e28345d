import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';

import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {NetCard} from 'components/NetCard';
import {PressTree} from 'components/PressTree';
import {SegmentStatuses} from 'components/SegmentStatuses';
import {type DuelView, getOtherSide} from 'features/duels';
import {formatNet, type Match} from 'features/match';
import {translate} from 'i18n';

import {DuelCard} from './DuelCard';
import {DuelDetails} from './DuelDetails';
import {GroupProgress} from './GroupProgress';

type Props = {view: DuelView; match: Match; isOffline: boolean};

function StatusBanner({view, match, isOffline}: Props) {
  const {duel, ownSide, isFinishedBySide} = view;
  if (duel.settlement) {
    const [playerId = ''] = match.result.playerIdsBySide[ownSide];
    const cents = duel.settlement.netCentsByPlayer[playerId] ?? 0;
    const net = formatNet(cents, duel.currency);
    return (
      <Banner
        icon={Scale}
        message={translate('duels.tab.underReview', {net})}
      />
    );
  }
  if (isFinishedBySide[getOtherSide(ownSide)]) {
    return (
      <Banner icon={Hourglass} message={translate('duels.tab.waitingForUs')} />
    );
  }
  if (isOffline) {
    return (
      <Banner
        icon={CloudOff}
        tone="neutral"
        message={translate('duels.tab.stale')}
      />
    );
  }
  return isFinishedBySide[ownSide] ? (
    <Banner icon={Hourglass} message={translate('duels.tab.waitingForThem')} />
  ) : null;
}

/** A duel that at least one group is still playing, or has reopened. */
export function LiveDuel(props: Props) {
  const {view, match} = props;
  return (
    <PressTree
      match={match}
      header={
        <>
          <StatusBanner {...props} />
          <GroupProgress view={view} match={match} />
          <DuelCard view={view} match={match} />
          <Card>
            <SegmentStatuses bets={match.result.bets} isStacked />
          </Card>
          <NetCard match={match} />
        </>
      }
      footer={<DuelDetails duel={view.duel} />}
    />
  );
}
