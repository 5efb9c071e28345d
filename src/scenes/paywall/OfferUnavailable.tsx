import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';

import {Card} from 'components/Card';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {translate} from 'i18n';

import type {UnavailableReason} from './useOffer';

type Props = {reason: UnavailableReason; storeName: string};

export function OfferUnavailable({reason, storeName: store}: Props) {
  return (
    <Card role="alert">
      <ListRow
        leading={
          <IconTile
            icon={reason === 'server' ? CloudOff : Store}
            tone="accent"
          />
        }
        title={translate(`subscription.unavailable.${reason}.title`, {store})}
        subtitle={translate(`subscription.unavailable.${reason}.message`, {
          store,
        })}
      />
    </Card>
  );
}
