import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {ListRow} from 'components/ListRow';
import {SegmentedControl} from 'components/SegmentedControl';
import {Stepper} from 'components/Stepper';
import {Switch} from 'components/Switch';
import {Text} from 'components/Text';
import {getWorstCaseStakeCount, type PressRules} from 'domain/nassau';
import {formatMoney} from 'features/match';
import {translate} from 'i18n';

const AUTO_PRESS_MODES = ['off', 'standard', 'degenerate'] as const;
const PRESS_TRIGGER = {min: 1, max: 4};

type Terms = {centsPerBet: number; currency: string; startingHole: number};

type Props = {
  value: PressRules;
  onChange: (value: PressRules) => void;
  /** Prices Degenerate's worst case. Omit it while the stake is invalid. */
  terms?: Terms;
};

/** The most that Degenerate can cost a player. Other modes render nothing. */
export function WorstCaseBanner({
  rules,
  terms,
}: {
  rules: PressRules;
  terms: Terms;
}) {
  if (rules.autoPressMode !== 'degenerate') {
    return null;
  }
  const {centsPerBet, currency, startingHole} = terms;
  const count = getWorstCaseStakeCount({...rules, startingHole});
  const amount = formatMoney(count * centsPerBet, currency);
  return (
    <Banner
      icon={TriangleAlert}
      message={translate('setup.rules.worstCase', {count, amount})}
    />
  );
}

/** The auto-press mode with its trigger and its effect on the total. */
export function AutoPressFields({value, onChange, terms}: Props) {
  const {autoPressMode, pressTrigger, autoPressTotal} = value;
  return (
    <Card>
      <Text role="heading" variant="strong">
        {translate('setup.rules.autoPress')}
      </Text>
      <SegmentedControl
        label={translate('setup.rules.autoPress')}
        options={AUTO_PRESS_MODES.map(mode => ({
          value: mode,
          label: translate(`setup.rules.modes.${mode}`),
        }))}
        value={autoPressMode}
        onChange={mode => onChange({...value, autoPressMode: mode})}
      />
      <Text variant="caption" color="textSecondary">
        {translate(`setup.rules.modeHints.${autoPressMode}`, {
          trigger: pressTrigger,
        })}
      </Text>
      {terms && <WorstCaseBanner rules={value} terms={terms} />}
      {autoPressMode !== 'off' && (
        <>
          <Divider />
          <ListRow
            title={translate('setup.rules.pressTrigger')}
            subtitle={translate('setup.rules.pressTriggerHint')}>
            <Stepper
              {...PRESS_TRIGGER}
              label={translate('setup.rules.pressTrigger')}
              value={pressTrigger}
              onChange={trigger => onChange({...value, pressTrigger: trigger})}
            />
          </ListRow>
          <Divider />
          <ListRow
            title={translate('setup.rules.autoPressTotal')}
            subtitle={translate(
              autoPressTotal
                ? 'setup.rules.autoPressTotalOn'
                : 'setup.rules.autoPressTotalOff',
            )}>
            <Switch
              label={translate('setup.rules.autoPressTotal')}
              value={autoPressTotal}
              onChange={isOn => onChange({...value, autoPressTotal: isOn})}
            />
          </ListRow>
        </>
      )}
    </Card>
  );
}
