import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {LoadingState} from 'components/LoadingState';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/routes';

import {useOpenLinkViewModel} from './useOpenLinkViewModel';

/** Fetches the round that a link names, then gives way to it. */
export function OpenLinkScene({route, navigation}: SceneProps<'OpenLink'>) {
  const {code, isNotFound, failureText, retry} = useOpenLinkViewModel(
    route.params.code,
  );

  function renderState() {
    if (isNotFound) {
      return (
        <EmptyState
          icon={SearchX}
          title={translate('errors.round_not_found')}
          message={translate('join.link.notFoundMessage')}>
          <Button
            label={translate('join.link.enterCode')}
            onPress={() => navigation.replace('Join')}
          />
        </EmptyState>
      );
    }
    if (failureText) {
      return (
        <EmptyState
          icon={WifiOff}
          title={translate('join.link.failedTitle')}
          message={failureText}>
          <Button label={translate('common.retry')} onPress={retry} />
        </EmptyState>
      );
    }
    return <LoadingState message={translate('join.link.loading')} />;
  }

  return (
    <Screen
      header={<Header title={translate('common.appName')} subtitle={code} />}>
      {renderState()}
    </Screen>
  );
}
