import {useEffect, useState} from 'react';
import {Modal} from 'react-native';

import {SheetPanel, type SheetPanelProps} from './SheetPanel';

// iOS ignores a modal that is presented while another is being dismissed.
const DISMISSAL_DURATION_MS = 100;
let lastDismissalTime = 0;

function SheetModal(props: SheetPanelProps) {
  const [isPresented, setPresented] = useState(false);

  useEffect(() => {
    const isDismissing = Date.now() - lastDismissalTime < DISMISSAL_DURATION_MS;
    const timer = setTimeout(
      () => setPresented(true),
      isDismissing ? DISMISSAL_DURATION_MS : 0,
    );
    return () => {
      clearTimeout(timer);
      lastDismissalTime = Date.now();
    };
  }, []);

  return (
    <Modal
      aria-label={props.title}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </Modal>
  );
}

/** A bottom sheet. Dragging it down, the backdrop and Android's back button close it. */
export function Sheet({isOpen, ...props}: SheetPanelProps & {isOpen: boolean}) {
  return isOpen ? <SheetModal {...props} /> : null;
}
