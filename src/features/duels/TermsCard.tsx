import {View} from 'react-native';

import {WorstCaseBanner} from 'components/AutoPressFields';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import type {Duel} from 'data/duels';
import {getCentsPerBet} from 'domain/nassau';
import {formatMoney} from 'features/match';
import {translate} from 'i18n';

import {useStyles} from './styles';

function formatAutoPress({autoPressMode, autoPressTotal, pressTrigger}: Duel) {
  const mode = translate(`setup.rules.modes.${autoPressMode}`);
  if (autoPressMode === 'off') {
    return mode;
  }
  return translate(
    autoPressTotal
      ? 'duels.termsCard.autoPressValue'
      : 'duels.termsCard.autoPressNinesValue',
    {mode, trigger: pressTrigger},
  );
}

/** What the two groups play for. Before they link, it prices Degenerate's worst case. */
export function TermsCard({duel}: {duel: Duel}) {
  const styles = useStyles();
  const {currency, stakeCents} = duel;
  const centsPerBet = getCentsPerBet(stakeCents, duel.sideA.players.length);
  const terms = [
    ['course', duel.courseName],
    ['format', translate(`duels.formats.${duel.format}.name`)],
    [
      'stake',
      translate('duels.termsCard.stakeValue', {
        stake: formatMoney(stakeCents, currency),
        amount: formatMoney(centsPerBet, currency),
      }),
    ],
    ['autoPress', formatAutoPress(duel)],
    [
      'allowance',
      translate('setup.rules.percent', {percent: duel.allowancePct}),
    ],
    ['startingHole', String(duel.startingHole)],
  ] as const;
  return (
    <Card title={translate('duels.termsCard.title')}>
      {terms.map(([name, value]) => (
        <View key={name} accessible style={styles.term}>
          <Text variant="caption" color="textSecondary">
            {translate(`duels.termsCard.${name}`)}
          </Text>
          <Text
            variant="label"
            color={name === 'stake' ? 'gold' : 'text'}
            align="right"
            style={styles.termValue}>
            {value}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {translate(
          duel.status === 'open'
            ? `duels.formats.${duel.format}.hint`
            : 'duels.termsCard.fixed',
        )}
      </Text>
      {duel.status === 'open' && (
        <WorstCaseBanner
          rules={duel}
          terms={{centsPerBet, currency, startingHole: duel.startingHole}}
        />
      )}
    </Card>
  );
}
