import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';

import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {blockAuthor} from 'data/redux/preferencesSlice';
import {selectRound, setMemberMuted, useMembers} from 'data/redux/rounds';
import {translate} from 'i18n';

import type {PostAction} from './ActionSheet';

/** Returns what this user may do about another member: block them and, as host, mute them. */
export function useAuthorActions(
  roundId: string,
  {authorId, authorName: name}: {authorId: string | null; authorName: string},
): PostAction[] {
  const dispatch = useAppDispatch();
  const isHost = useAppSelector(
    state => selectRound(state, roundId)?.role === 'host',
  );
  const {data: members} = useMembers(roundId);
  if (!authorId) {
    return [];
  }

  const block = {
    icon: Ban,
    label: translate('chat.block', {name}),
    hint: translate('chat.blockHint'),
    successMessage: translate('chat.blocked', {name}),
    execute: () => dispatch(blockAuthor({authorId, name})),
  };
  if (!isHost) {
    return [block];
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
  return [isMuted ? unmute : mute, block];
}
