import {useState} from 'react';

import {useAppSelector} from 'data/redux/hooks';
import {
  isAuthorBlocked,
  selectBlockedAuthors,
} from 'data/redux/preferencesSlice';
import {selectRound, useRoundSync} from 'data/redux/rounds';

/** Counts other members' Moments that arrived while the round was open on another tab. */
export function useNewMomentCount(
  roundId: string,
  isFeedVisible: boolean,
): number {
  const ownId = useAppSelector(
    state => selectRound(state, roundId)?.membership?.id,
  );
  const blockedAuthors = useAppSelector(selectBlockedAuthors);
  const [newIds, setNewIds] = useState<string[]>([]);

  useRoundSync(roundId, event => {
    if (event.type !== 'moment') {
      return;
    }
    const {momentId, moment} = event;
    if (!moment) {
      setNewIds(ids => ids.filter(id => id !== momentId));
    } else if (
      moment.authorId !== ownId &&
      !isAuthorBlocked(blockedAuthors, moment)
    ) {
      setNewIds(ids => [...ids, momentId]);
    }
  });

  if (isFeedVisible && newIds.length > 0) {
    setNewIds([]);
  }
  return newIds.length;
}
