import {useState} from 'react';

import {showToast} from 'components/Toast';
import {useRoundSync} from 'data/redux/rounds';
import {formatDuelTerms, useDuelView} from 'features/duels';
import {isOnAir} from 'features/live/liveState';
import {formatTerms} from 'features/match';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';
import type {RootStackParamList} from 'scenes/routes';

import {getTabKeys, type TabKey} from './tabs/tabKeys';

/** A tab or a hole to show. Each new object is a new request. */
export type RoundTarget = RootStackParamList['Round'];

export function useRoundViewModel(target: RoundTarget, isViewerMode: boolean) {
  const {round, match} = useLoadedRound();
  const [selection, setSelection] = useState<{
    target: RoundTarget;
    tab: TabKey;
  }>();
  const tabKeys = getTabKeys(isViewerMode ? 'viewer' : round.role, round.duel);
  const requestedTab =
    selection?.target === target ? selection.tab : target.tab;
  const selectedTab = tabKeys.find(key => key === requestedTab) ?? 'scorecard';

  useRoundSync(round.id, event => {
    const joinedName = 'joinedName' in event && event.joinedName;
    if (joinedName && round.role === 'host') {
      showToast(translate('round.notices.joined', {name: joinedName}), 'info');
    }
  });

  const duelView = useDuelView(round);
  const shownDuel =
    selectedTab === 'duel' && duelView?.match ? duelView : undefined;
  return {
    round,
    scoreboardMatch: shownDuel?.match ?? match,
    terms: shownDuel ? formatDuelTerms(shownDuel.duel) : formatTerms(round),
    tabKeys,
    selectedTab,
    isLive: isOnAir(round.live),
    // The video runs behind the card, so the scoreboard would give away the putt.
    isScoreboardVisible: !(round.live && selectedTab === 'stream'),
    selectTab: (tab: TabKey) => setSelection({target, tab}),
  };
}
