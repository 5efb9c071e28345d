import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import {View} from 'react-native';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {LegalLinks} from 'features/subscription';
import {translate, type TranslationKey} from 'i18n';
import type {Plan} from 'services/billing';

import {OfferUnavailable} from './OfferUnavailable';
import {PlanChoice, PlanChoicePlaceholder} from './PlanChoice';
import {useStyles} from './styles';
import {TrialBanner} from './TrialBanner';
import type {PaywallViewModel} from './usePaywallViewModel';
import type {Outcome} from './usePurchase';

const NOTICE_STYLES = {
  pending: {icon: Hourglass, tone: 'gold'},
  unconfirmed: {icon: Hourglass, tone: 'gold'},
  cancelled: {icon: Info, tone: 'neutral'},
  nothingToRestore: {icon: Info, tone: 'neutral'},
  failed: {icon: CircleAlert, tone: 'accent'},
  restoreFailed: {icon: CircleAlert, tone: 'accent'},
} as const;

function getButtonKey(plan: Plan, outcome: Outcome | null): TranslationKey {
  switch (outcome?.kind) {
    case 'pending':
      return 'subscription.awaitingApproval';
    case 'unconfirmed':
      return 'subscription.confirmPurchase';
    default:
      return plan.trialDays
        ? 'subscription.startTrial'
        : 'subscription.subscribe';
  }
}

function formatRenewalTerms(plan: Plan): string {
  return translate(
    plan.trialDays ? 'subscription.trialTerms' : 'subscription.paidTerms',
    {
      days: plan.trialDays ?? 0,
      price: plan.displayPrice,
      period: translate(`subscription.periods.${plan.id}`),
    },
  );
}

/** Pinned below the benefits, so that the price is always in view beside the button. */
export function PurchaseFooter({viewModel}: {viewModel: PaywallViewModel}) {
  const styles = useStyles();
  const {offer, selectedPlan, outcome, runningAction, storeName} = viewModel;
  const isOfferLoading = offer.status === 'loading';
  return (
    <View style={styles.footer}>
      {outcome && !runningAction ? (
        <Banner
          {...NOTICE_STYLES[outcome.kind]}
          message={translate(`subscription.notices.${outcome.kind}`, {
            store: storeName,
          })}
        />
      ) : (
        <TrialBanner trialDays={selectedPlan?.trialDays} />
      )}
      {isOfferLoading && <PlanChoicePlaceholder />}
      {offer.status === 'unavailable' && (
        <OfferUnavailable reason={offer.reason} storeName={storeName} />
      )}
      {offer.status === 'ready' && selectedPlan && (
        <PlanChoice
          plans={offer.plans}
          selectedPlan={selectedPlan}
          isDisabled={runningAction !== null}
          onSelect={viewModel.selectPlan}
        />
      )}
      {selectedPlan ? (
        <Button
          label={translate(getButtonKey(selectedPlan, outcome))}
          isLoading={runningAction === 'purchase'}
          isDisabled={
            runningAction === 'restore' || outcome?.kind === 'pending'
          }
          onPress={() => viewModel.purchase(selectedPlan.id)}
        />
      ) : (
        <Button
          label={translate(
            isOfferLoading ? 'subscription.loadingPlans' : 'common.retry',
          )}
          isLoading={isOfferLoading}
          onPress={viewModel.reloadOffer}
        />
      )}
      <View style={styles.terms}>
        {selectedPlan && (
          <Text variant="caption" color="textSecondary" align="center">
            {formatRenewalTerms(selectedPlan)}
          </Text>
        )}
        <LegalLinks />
      </View>
    </View>
  );
}
