export {EntitlementSync} from './EntitlementSync';
export {LegalLinks} from './LegalLinks';
export {PlanSection} from './PlanSection';
export {
  useIsSubscribed,
  useRefreshEntitlement,
  useSubmitEntitlement,
} from './useEntitlement';
export {useOpenPaidRoute} from './useOpenPaidRoute';
