import {useNavigation} from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Radio from 'lucide-react-native/icons/radio';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {Icon} from 'components/Icon';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {Pill} from 'components/Pill';
import {
  isEntitled,
  selectEntitlement,
  type Entitlement,
} from 'data/redux/entitlementSlice';
import {useAppSelector} from 'data/redux/hooks';
import {translate} from 'i18n';
import type {Store} from 'services/billing';
import {formatDate} from 'utils/dates';

import {openLink} from './openLink';

const MANAGEMENT_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

function getExpiryKey({trial, willRenew}: Entitlement) {
  if (willRenew === false) {
    return 'ends';
  }
  if (trial) {
    return 'trialEnds';
  }
  return willRenew ? 'renews' : 'paidThrough';
}

/** The card in Settings: the current plan, and where to buy or cancel it. */
export function PlanSection() {
  const navigation = useNavigation();
  const entitlement = useAppSelector(selectEntitlement);
  const {plan, store, trial, expiresAt} = entitlement;
  return (
    <Card title={translate('subscription.name')}>
      {isEntitled(entitlement) && plan && expiresAt ? (
        <ListRow
          leading={<IconTile icon={Radio} />}
          title={translate(`subscription.section.activePlans.${plan}`)}
          subtitle={translate(
            `subscription.section.${getExpiryKey(entitlement)}`,
            {date: formatDate(expiresAt)},
          )}>
          <Pill
            label={translate(
              `subscription.section.${trial ? 'trial' : 'active'}`,
            )}
            tone={trial ? 'gold' : 'success'}
          />
        </ListRow>
      ) : (
        <>
          <ListRow
            leading={<IconTile icon={Radio} tone="neutral" />}
            title={translate('subscription.section.freePlan')}
            subtitle={translate(
              `subscription.section.${plan ? 'lapsedDetail' : 'freeDetail'}`,
            )}
          />
          <Button
            label={translate('subscription.section.seePlans')}
            variant="gold"
            isCompact
            onPress={() => navigation.navigate('Paywall')}
          />
        </>
      )}
      {store && (
        <>
          <Divider />
          <ListRow
            title={translate('subscription.section.manage')}
            subtitle={translate('subscription.section.manageDetail', {
              store: translate(`subscription.stores.${store}`),
            })}
            onPress={() => openLink(MANAGEMENT_URLS[store])}>
            <Icon icon={ExternalLink} color="textSecondary" />
          </ListRow>
        </>
      )}
    </Card>
  );
}
