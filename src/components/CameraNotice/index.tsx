import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {LoadingState} from 'components/LoadingState';
import {translate} from 'i18n';

type Props = {
  status: 'loading' | 'denied' | 'unavailable';
  onOpenSettings: () => void;
};

/** Takes the place of a camera preview that cannot be shown. */
export function CameraNotice({status, onOpenSettings}: Props) {
  if (status === 'loading') {
    return <LoadingState message={translate('camera.starting')} />;
  }
  return (
    <EmptyState
      icon={CameraOff}
      title={translate(`camera.${status}.title`)}
      message={translate(`camera.${status}.message`)}>
      {status === 'denied' && (
        <Button
          icon={Settings}
          label={translate('camera.openSettings')}
          onPress={onOpenSettings}
        />
      )}
    </EmptyState>
  );
}
