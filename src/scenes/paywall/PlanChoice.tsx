import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import type {Plan, PlanId} from 'services/billing';

import {useStyles} from './styles';

const MONTHS_PER_YEAR = 12;

/** What `plan` saves against paying monthly, in whole percent. */
function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({id}) => id === 'monthly');
  if (plan.id !== 'yearly' || !monthlyPlan) {
    return 0;
  }
  const priceRatio =
    plan.priceMicros / (monthlyPlan.priceMicros * MONTHS_PER_YEAR);
  return Math.round((1 - priceRatio) * 100);
}

type Props = {
  plans: Plan[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
};

export function PlanChoice({plans, selectedPlan, isDisabled, onSelect}: Props) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={translate('subscription.planChoice')}
      style={styles.plans}>
      {plans.map(plan => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan.id === selectedPlan.id}
          isDisabled={isDisabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

type PlanCardProps = {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

function PlanCard({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.plan, isSelected && styles.selectedPlan]}>
      <View style={styles.planRow}>
        <Text variant="label" color={isSelected ? 'text' : 'textSecondary'}>
          {translate(`subscription.plans.${plan.id}`)}
        </Text>
        {savingPercent > 0 && (
          <View style={styles.saving}>
            <Text variant="micro" color="onFill">
              {translate('subscription.saving', {percent: savingPercent})}
            </Text>
          </View>
        )}
      </View>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {plan.displayPrice}
      </Text>
      <View style={styles.planRow}>
        <Text variant="caption" color="textSecondary">
          {translate(`subscription.periods.${plan.id}`)}
        </Text>
        {isSelected && <Icon icon={CircleCheck} color="accentText" size={18} />}
      </View>
    </Touchable>
  );
}

export function PlanChoicePlaceholder() {
  const styles = useStyles();
  const card = (
    <View style={[styles.plan, styles.placeholderPlan]}>
      <View style={styles.placeholderLine} />
      <View style={[styles.placeholderLine, styles.placeholderPrice]} />
      <View style={styles.placeholderLine} />
    </View>
  );
  return (
    <View aria-hidden style={styles.plans}>
      {card}
      {card}
    </View>
  );
}
