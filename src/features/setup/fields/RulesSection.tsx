import {useController, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {AutoPressFields} from 'components/AutoPressFields';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {ListRow} from 'components/ListRow';
import {Stepper} from 'components/Stepper';
import {Switch} from 'components/Switch';
import {Text} from 'components/Text';
import {getCentsPerBet} from 'domain/nassau';
import {formatMoney} from 'features/match';
import {translate} from 'i18n';

import {
  FOURBALL_ALLOWANCE,
  roundFormSchema,
  SINGLES_ALLOWANCE_PCT,
  useRoundFormContext,
  type RoundSetup,
} from '../roundForm';
import {StrokesCard} from './StrokesCard';
import {useStyles} from './styles';

const formatPercent = (percent: number) =>
  translate('setup.rules.percent', {percent});

const getSetupCentsPerBet = ({stakeCents, players}: RoundSetup) =>
  getCentsPerBet(stakeCents, players.length / 2);

/** The match rules, and what they mean in strokes and money once the form is valid. */
export function RulesSection() {
  const {control} = useRoundFormContext();
  const {field: pressRules} = useController({control, name: 'pressRules'});
  const {field: playersMayScore} = useController({
    control,
    name: 'playersMayScore',
  });
  const setup = useWatch({
    control,
    compute: values => roundFormSchema.safeParse(values).data,
  });

  return (
    <>
      {setup && <BetValueCard setup={setup} />}
      <AutoPressFields
        value={pressRules.value}
        onChange={pressRules.onChange}
        terms={setup && {...setup, centsPerBet: getSetupCentsPerBet(setup)}}
      />
      <Card>
        <AllowanceRow />
        <Divider />
        <ListRow
          title={translate('setup.rules.playersMayScore')}
          subtitle={translate('setup.rules.playersMayScoreHint')}>
          <Switch
            label={translate('setup.rules.playersMayScore')}
            value={playersMayScore.value}
            onChange={playersMayScore.onChange}
          />
        </ListRow>
      </Card>
      {setup && (
        <StrokesCard
          players={setup.players}
          allowancePct={setup.allowancePct}
        />
      )}
    </>
  );
}

function AllowanceRow() {
  const {control} = useRoundFormContext();
  const format = useWatch({control, name: 'format'});
  const {field} = useController({control, name: 'fourballAllowancePct'});
  const title = translate('setup.rules.allowance');
  const {usual, ...range} = FOURBALL_ALLOWANCE;

  if (format === 'singles') {
    return (
      <ListRow
        title={title}
        subtitle={translate('setup.rules.allowanceSingles')}>
        <Text variant="title">{formatPercent(SINGLES_ALLOWANCE_PCT)}</Text>
      </ListRow>
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={translate('setup.rules.allowanceHint', {percent: usual})}>
      <Stepper
        {...range}
        label={title}
        value={field.value}
        formatValue={formatPercent}
        onChange={field.onChange}
      />
    </ListRow>
  );
}

function BetValueCard({setup}: {setup: RoundSetup}) {
  const styles = useStyles();
  const {format, stakeCents, currency} = setup;
  return (
    <Card>
      <ListRow
        title={translate('setup.rules.betMoves')}
        subtitle={translate(`setup.rules.betMovesHints.${format}`, {
          stake: formatMoney(stakeCents, currency),
        })}>
        <View accessible style={styles.betValue}>
          <Text variant="title" color="gold">
            {formatMoney(getSetupCentsPerBet(setup), currency)}
          </Text>
          <Text variant="micro" color="textSecondary">
            {translate('setup.rules.perPlayer')}
          </Text>
        </View>
      </ListRow>
    </Card>
  );
}
