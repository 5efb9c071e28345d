import {useState} from 'react';

import {useAppSelector} from 'data/redux/hooks';
import {selectMomentUploads} from 'data/redux/momentUploadsSlice';
import {selectRound} from 'data/redux/rounds';
import {useMomentFeed} from 'features/moments';
import {useOpenPaidRoute} from 'features/subscription';

export function useMomentsViewModel(roundId: string) {
  const openPaidRoute = useOpenPaidRoute();
  const role = useAppSelector(state => selectRound(state, roundId)?.role);
  const allUploads = useAppSelector(selectMomentUploads);
  const {moments, query} = useMomentFeed(roundId);
  // Ids are held, so that the player and the sheet close when their Moment is deleted.
  const [playingId, setPlayingId] = useState<string | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const findMoment = (id: string | null) =>
    moments.find(moment => moment.id === id);

  return {
    moments,
    // The `moment` event can put a clip in the feed before the queue has heard of it.
    uploads: allUploads.filter(
      upload => upload.roundId === roundId && !findMoment(upload.id),
    ),
    isLoading: query.isLoading,
    hasLoadFailed: query.isLoadingError,
    isLoadingMore: query.isFetchingNextPage,
    reload: () => query.refetch(),
    loadMore() {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
    canRecord: role === 'host' || role === 'player',
    openRecorder: () =>
      openPaidRoute({name: 'MomentRecorder', params: {roundId}}),
    playingMoment: findMoment(playingId),
    setPlayingId,
    selectedMoment: findMoment(selectedId),
    setSelectedId,
  };
}
