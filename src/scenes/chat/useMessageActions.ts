import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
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
import {blockAuthor} from 'data/redux/preferencesSlice';
import {selectRound, setMemberMuted, useMembers} from 'data/redux/rounds';
import {translate} from 'i18n';

export type MessageAction = {
  icon: LucideIcon;
  label: string;
  hint?: string;
  /** Asked before the action runs. */
  question?: {title: string; message: string};
  successMessage?: string;
  execute(): unknown;
};

/** Returns what this user may do with `item`. */
export function useMessageActions(
  roundId: string,
  item: ChatItem,
): MessageAction[] {
  const dispatch = useAppDispatch();
  const code = useAppSelector(state => selectRound(state, roundId)?.code);
  const isHost = useAppSelector(
    state => selectRound(state, roundId)?.role === 'host',
  );
  const {data: members} = useMembers(roundId);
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

  const block = {
    icon: Ban,
    label: translate('chat.block', {name}),
    hint: translate('chat.blockHint'),
    successMessage: translate('chat.blocked', {name}),
    execute: () => dispatch(blockAuthor({authorId, name})),
  };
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
  if (!isHost) {
    return [block, report];
  }

  const mute = {
    icon: MessageCircleOff,
    label: translate('chat.mute', {name}),
    hint: translate('chat.muteHint'),
    question: {
      title: translate('chat.muteTitle', {name}),
      message: translate('chat.muteMessage'),
    },
    successMessage: translate('chat.muted', {name}),
    execute: () => dispatch(setMemberMuted(roundId, authorId, true)),
  };
  const unmute = {
    icon: MessageCircle,
    label: translate('chat.unmute', {name}),
    successMessage: translate('chat.unmuted', {name}),
    execute: () => dispatch(setMemberMuted(roundId, authorId, false)),
  };
  const isMuted = members?.some(
    member => member.id === authorId && member.isMuted,
  );
  return [remove, isMuted ? unmute : mute, block, report];
}
