import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';

import {reportContent} from 'data/redux/chat';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectRound} from 'data/redux/rounds';
import {
  ActionSheet,
  useAuthorActions,
  type PostAction,
} from 'features/moderation';
import {useDeleteMoment, type Moment} from 'features/moments';
import {translate} from 'i18n';

/** Returns what this user may do with `moment`. */
function useMomentActions(moment: Moment): PostAction[] {
  const dispatch = useAppDispatch();
  const deleteMoment = useDeleteMoment();
  const round = useAppSelector(state => selectRound(state, moment.roundId));
  const authorActions = useAuthorActions(moment.roundId, moment);
  const code = round?.code;
  if (!code) {
    return [];
  }

  const remove = {
    icon: Trash,
    label: translate('moments.actions.delete'),
    question: {
      title: translate('moments.actions.deleteTitle'),
      message: translate('moments.actions.deleteMessage'),
    },
    successMessage: translate('moments.actions.deleted'),
    execute: () => deleteMoment(moment),
  };
  if (moment.authorId === round.membership?.id) {
    return [remove];
  }

  const report = {
    icon: Flag,
    label: translate('moments.actions.report'),
    hint: translate('chat.reportHint'),
    question: {
      title: translate('moments.actions.reportTitle'),
      message: translate('chat.reportMessage', {name: moment.authorName}),
    },
    successMessage: translate('chat.reported'),
    execute: () =>
      dispatch(
        reportContent(code, {targetType: 'moment', targetId: moment.id}),
      ),
  };
  return [...(round.role === 'host' ? [remove] : []), ...authorActions, report];
}

export function MomentActions({
  moment,
  onClose,
}: {
  moment: Moment;
  onClose: () => void;
}) {
  return (
    <ActionSheet
      title={translate('moments.player.title', {name: moment.authorName})}
      text={moment.caption}
      actions={useMomentActions(moment)}
      onClose={onClose}
    />
  );
}
