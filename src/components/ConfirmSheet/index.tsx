import {Button} from 'components/Button';
import {FieldError} from 'components/FieldError';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {translate} from 'i18n';

type Props = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that is hard to undo. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  isLoading,
  error,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }>
      <Text color="textSecondary">{message}</Text>
      <FieldError message={error} />
    </Sheet>
  );
}
