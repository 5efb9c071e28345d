import {ConfirmSheet} from 'components/ConfirmSheet';
import {translate} from 'i18n';

type Props = {isOpen: boolean; onConfirm: () => void; onCancel: () => void};

export function DiscardClipSheet(props: Props) {
  return (
    <ConfirmSheet
      {...props}
      title={translate('moments.discard.title')}
      message={translate('moments.discard.message')}
      confirmLabel={translate('moments.discard.confirm')}
      cancelLabel={translate('moments.discard.cancel')}
    />
  );
}
