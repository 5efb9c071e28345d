import {useEffect} from 'react';

import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {
  selectRoundAvailability,
  selectSyncStatus,
  updateRound,
  useRound,
  useRoundSync,
  type Round,
} from 'data/redux/rounds';
import {selectIsOffline} from 'data/redux/statusSlice';
import type {RootState} from 'data/redux/store';
import {createRoundLink} from 'features/codes/links';
import {copyLink} from 'features/codes/ShareLinkButtons';
import {useServices} from 'services';

/** Why a round has no code to show. */
export type Obstacle = 'missing' | 'paused' | 'offline' | 'pending';

function selectObstacle(state: RootState, roundId: string): Obstacle {
  if (selectRoundAvailability(state, roundId) === 'missing') {
    return 'missing';
  }
  if (selectSyncStatus(state, roundId) === 'paused') {
    return 'paused';
  }
  return selectIsOffline(state) ? 'offline' : 'pending';
}

export function useShareViewModel(roundId: string) {
  const dispatch = useAppDispatch();
  const {serverUrl} = useServices();
  const round = useRound(roundId);
  const obstacle = useAppSelector(state => selectObstacle(state, roundId));
  useRoundSync(roundId);

  const code = obstacle === 'paused' ? null : round?.code;
  const link = code && createRoundLink(serverUrl, code);

  useEffect(() => {
    if (link) {
      copyLink(link);
    }
  }, [link]);

  return {
    round,
    invitation: code && link ? {code, link} : null,
    obstacle,
    setJoinRole: (joinRole: Round['joinRole']) =>
      dispatch(updateRound(roundId, {joinRole})),
  };
}
