import {useState} from 'react';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {showToast} from 'components/Toast';
import {getErrorText} from 'data/api/errorText';
import type {ChatItem} from 'data/redux/chat';

import {useMessageActions, type MessageAction} from './useMessageActions';

type Props = {roundId: string; item: ChatItem; onClose: () => void};

/** The sheet of one message's actions, and the question that some of them ask. */
export function MessageActions({roundId, item, onClose}: Props) {
  const actions = useMessageActions(roundId, item);
  const [pendingAction, setPendingAction] = useState<MessageAction>();

  async function executeAction({execute, successMessage}: MessageAction) {
    onClose();
    try {
      await execute();
      if (successMessage) {
        showToast(successMessage);
      }
    } catch (error) {
      showToast(getErrorText(error), 'error');
    }
  }

  if (pendingAction?.question) {
    return (
      <ConfirmSheet
        isOpen
        {...pendingAction.question}
        confirmLabel={pendingAction.label}
        onConfirm={() => executeAction(pendingAction)}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet isOpen title={item.authorName} onClose={onClose}>
      <Text color="textSecondary" numberOfLines={3}>
        {item.text}
      </Text>
      {actions.map(action => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.hint}
          leading={<IconTile icon={action.icon} tone="neutral" />}
          onPress={() =>
            action.question ? setPendingAction(action) : executeAction(action)
          }
        />
      ))}
    </Sheet>
  );
}
