import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';

import {
  discardMessage,
  removeMessage,
  reportContent,
  retryMessage,
  type ChatItem,
} from 'data/redux/chat';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectRound} from 'data/redux/rounds';
import {useAuthorActions, type PostAction} from 'features/moderation';
import {translate} from 'i18n';

/** Returns what this user may do with `item`. */
export function useMessageActions(
  roundId: string,
  item: ChatItem,
): PostAction[] {
  const dispatch = useAppDispatch();
  const code = useAppSelector(state => selectRound(state, roundId)?.code);
  const isHost = useAppSelector(
    state => selectRound(state, roundId)?.role === 'host',
  );
  const authorActions = useAuthorActions(roundId, item);
  const {id: messageId, authorId, authorName: name} = item;

  if (!authorId || !code) {
    const retry = {
      icon: RotateCw,
      label: translate('chat.retry'),
      execute: () => dispatch(retryMessage({roundId, messageId})),
    };
    const discard = {
      icon: Trash,
      label: translate('chat.discard'),
      execute: () => dispatch(discardMessage({roundId, messageId})),
    };
    return item.status === 'failed' ? [retry, discard] : [discard];
  }

  const remove = {
    icon: Trash,
    label: translate('chat.remove'),
    question: {
      title: translate('chat.removeTitle'),
      message: translate('chat.removeMessage'),
    },
    successMessage: translate('chat.removed'),
    execute: () => dispatch(removeMessage(roundId, messageId)),
  };
  if (item.isOwn) {
    return [remove];
  }

  const report = {
    icon: Flag,
    label: translate('chat.report'),
    hint: translate('chat.reportHint'),
    question: {
      title: translate('chat.reportTitle'),
      message: translate('chat.reportMessage', {name}),
    },
    successMessage: translate('chat.reported'),
    execute: () =>
      dispatch(
        reportContent(code, {targetType: 'message', targetId: messageId}),
      ),
  };
  return [...(isHost ? [remove] : []), ...authorActions, report];
}
