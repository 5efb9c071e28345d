import {View} from 'react-native';

import {Card} from 'components/Card';
import {Text} from 'components/Text';
import type {Round} from 'data/redux/rounds';
import {formatMoney} from 'features/match';
import {describeTermChange} from 'features/scoring/describeNotice';
import {translate} from 'i18n';
import {formatTime} from 'utils/dates';

import {useStyles} from './styles';

function Rule({name, value}: {name: string; value: string}) {
  const styles = useStyles();
  return (
    <View style={styles.rule}>
      <Text variant="label" color="textSecondary" style={styles.ruleName}>
        {name}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

/** The rules in force, and what the host changed after the first score. */
export function RulesCard({round}: {round: Round}) {
  const {autoPressMode, autoPressTotal, termChanges} = round;
  return (
    <>
      <Card title={translate('round.match.rules')}>
        <Rule
          name={translate('setup.stake.title')}
          value={translate('round.match.stakeValue', {
            stake: formatMoney(round.stakeCents, round.currency),
          })}
        />
        <Rule
          name={translate('setup.rules.autoPress')}
          value={translate(`round.match.modes.${autoPressMode}`, {
            trigger: round.pressTrigger,
          })}
        />
        {autoPressMode !== 'off' && (
          <Rule
            name={translate('setup.rules.autoPressTotal')}
            value={translate(
              autoPressTotal ? 'round.match.on' : 'round.match.off',
            )}
          />
        )}
        <Rule
          name={translate('setup.rules.allowance')}
          value={translate('setup.rules.percent', {
            percent: round.allowancePct,
          })}
        />
        <Rule
          name={translate('setup.course.startingHole')}
          value={String(round.startingHole)}
        />
      </Card>
      {termChanges.length > 0 && (
        <Card title={translate('round.match.changes')}>
          {termChanges.map((change, index) => (
            <Rule
              key={index}
              name={describeTermChange(change, round)}
              value={formatTime(change.changedAt)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
