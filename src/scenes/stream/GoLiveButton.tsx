import Radio from 'lucide-react-native/icons/radio';

import {Button} from 'components/Button';
import {translate} from 'i18n';

export function GoLiveButton({onPress}: {onPress: () => void}) {
  return (
    <Button icon={Radio} label={translate('live.goLive')} onPress={onPress} />
  );
}
