import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {translate} from 'i18n';

type Props = {hasUnsavedInput: boolean; title: string};

/** Asks before the back button or gesture closes a scene with unsaved input. */
export function DiscardGuard({hasUnsavedInput, title}: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({data}) => setBlockedAction(data.action));

  function discardInput() {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      title={title}
      message={translate('setup.discard.message')}
      confirmLabel={translate('setup.discard.confirm')}
      cancelLabel={translate('setup.discard.cancel')}
      onConfirm={discardInput}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
