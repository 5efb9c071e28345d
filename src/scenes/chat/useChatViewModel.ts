import {useCallback, useEffect, useState} from 'react';

import {showToast} from 'components/Toast';
import {getErrorText} from 'data/api/errorText';
import {
  loadOlderMessages,
  markChatRead,
  selectChatItems,
  selectHasOlderMessages,
  selectIsChatLoaded,
  sendMessage,
  type ChatItem,
} from 'data/redux/chat';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectDisplayName, setDisplayName} from 'data/redux/preferencesSlice';
import {selectRound} from 'data/redux/rounds';
import {selectIsOffline} from 'data/redux/statusSlice';

export function useChatViewModel(roundId: string, isActive: boolean) {
  const dispatch = useAppDispatch();
  const items = useAppSelector(state => selectChatItems(state, roundId));
  const isLoaded = useAppSelector(state => selectIsChatLoaded(state, roundId));
  const hasOlder = useAppSelector(state =>
    selectHasOlderMessages(state, roundId),
  );
  const isOffline = useAppSelector(selectIsOffline);
  const displayName = useAppSelector(selectDisplayName);
  const membership = useAppSelector(
    state => selectRound(state, roundId)?.membership,
  );
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isLoadingOlder, setLoadingOlder] = useState(false);

  useEffect(() => {
    if (isActive) {
      dispatch(markChatRead(roundId));
    }
  }, [dispatch, roundId, isActive, items]);

  async function loadOlder() {
    setLoadingOlder(true);
    try {
      await dispatch(loadOlderMessages(roundId));
    } catch (error) {
      showToast(getErrorText(error), 'error');
    }
    setLoadingOlder(false);
  }

  function send(authorName: string, text: string) {
    dispatch(setDisplayName(authorName));
    dispatch(sendMessage(roundId, {authorName, text}));
  }

  return {
    items,
    isLoaded,
    isOffline,
    hasOlder,
    isLoadingOlder,
    isMuted: membership?.isMuted ?? false,
    authorName: displayName,
    // A host with no display name has the first player's, who may be someone else.
    suggestedName: membership?.displayName ?? '',
    selectedItem: items.find(({id}) => id === selectedId),
    selectItem: useCallback((item: ChatItem) => setSelectedId(item.id), []),
    clearSelection: () => setSelectedId(null),
    loadOlder,
    sendMessage: send,
  };
}
