import type {LucideIcon} from 'lucide-react-native';
import {useState} from 'react';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {showToast} from 'components/Toast';
import {getErrorText} from 'data/api/errorText';

export type PostAction = {
  icon: LucideIcon;
  label: string;
  hint?: string;
  /** Asked before the action runs. */
  question?: {title: string; message: string};
  successMessage?: string;
  execute(): unknown;
};

type Props = {
  title: string;
  text: string | null;
  actions: PostAction[];
  onClose: () => void;
};

/** The sheet of a message's or a Moment's actions, and the question that some of them ask. */
export function ActionSheet({title, text, actions, onClose}: Props) {
  const [pendingAction, setPendingAction] = useState<PostAction>();

  async function executeAction({execute, successMessage}: PostAction) {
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
    <Sheet isOpen title={title} onClose={onClose}>
      {text !== null && (
        <Text color="textSecondary" numberOfLines={3}>
          {text}
        </Text>
      )}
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
