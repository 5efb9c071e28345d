import type {ChatItem} from 'data/redux/chat';
import {ActionSheet} from 'features/moderation';

import {useMessageActions} from './useMessageActions';

type Props = {roundId: string; item: ChatItem; onClose: () => void};

export function MessageActions({roundId, item, onClose}: Props) {
  const actions = useMessageActions(roundId, item);
  return (
    <ActionSheet
      title={item.authorName}
      text={item.text}
      actions={actions}
      onClose={onClose}
    />
  );
}
