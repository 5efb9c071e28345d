import {Linking} from 'react-native';

import {showToast} from 'components/Toast';
import {translate} from 'i18n';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast(translate('subscription.linkFailed'), 'error'),
  );
}
