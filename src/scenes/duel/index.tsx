import CloudOff from 'lucide-react-native/icons/cloud-off';
import Swords from 'lucide-react-native/icons/swords';
import {useDeferredValue} from 'react';

import {EmptyState} from 'components/EmptyState';
import {LoadingState} from 'components/LoadingState';
import {useAppSelector} from 'data/redux/hooks';
import {useRound} from 'data/redux/rounds';
import {selectIsOffline} from 'data/redux/statusSlice';
import {DuelIntro, StartDuelButtons, useDuelView} from 'features/duels';
import {translate} from 'i18n';

import {DuelResult} from './DuelResult';
import {LiveDuel} from './LiveDuel';
import {OpenDuel} from './OpenDuel';
import {TabPage} from './TabPage';

export function DuelTab({roundId}: {roundId: string}) {
  const round = useRound(roundId);
  // The tab stays mounted, so its redraw must not delay a score tap.
  const view = useDeferredValue(useDuelView(round));
  const isOffline = useAppSelector(selectIsOffline);
  if (!round) {
    return null;
  }
  const canStartDuel = round.role === 'host' && round.status === 'active';
  const startButtons = canStartDuel && <StartDuelButtons roundId={roundId} />;

  if (!round.duel) {
    return (
      <TabPage actions={startButtons}>
        {canStartDuel ? (
          <DuelIntro />
        ) : (
          <EmptyState
            icon={Swords}
            tone="neutral"
            title={translate('duels.intro.finishedTitle')}
            message={translate('duels.intro.finishedMessage')}
          />
        )}
      </TabPage>
    );
  }
  if (!view) {
    return (
      <TabPage>
        {isOffline ? (
          <EmptyState
            icon={CloudOff}
            title={translate('duels.tab.loadFailedTitle')}
            message={translate('duels.tab.loadFailedMessage')}
          />
        ) : (
          <LoadingState />
        )}
      </TabPage>
    );
  }
  if (view.phase === 'open') {
    return <OpenDuel round={round} duel={view.duel} />;
  }
  if (!view.match) {
    return (
      <TabPage actions={startButtons}>
        <EmptyState
          icon={Swords}
          tone="neutral"
          title={translate('duels.tab.voidTitle')}
          message={translate('duels.tab.voidMessage')}
        />
      </TabPage>
    );
  }
  return view.phase === 'finished' ? (
    <DuelResult view={view} match={view.match} />
  ) : (
    <LiveDuel view={view} match={view.match} isOffline={isOffline} />
  );
}
