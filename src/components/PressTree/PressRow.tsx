import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import {memo} from 'react';
import {View} from 'react-native';

import {BetTitle} from 'components/BetSections/BetTitle';
import {BetStatusPill} from 'components/BetStatusPill';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import type {Bet} from 'domain/nassau';
import {
  type Branches,
  formatBetName,
  formatBetParent,
  formatBetProgress,
  formatPassedOver,
  formatPressReason,
  type Match,
} from 'features/match';
import {translate} from 'i18n';

import type {PressControls} from '.';
import {BranchLines} from './BranchLines';
import {NODE_GUTTER, useStyles} from './styles';

type Props = {
  bet: Bet;
  earlyEnd: Match['earlyEnd'];
  branches: Branches | undefined;
  indent: number;
  controls: PressControls | undefined;
};

export const PressRow = memo(function PressRowView({
  bet,
  earlyEnd,
  branches,
  indent,
  controls,
}: Props) {
  const styles = useStyles();
  const details = [
    formatPressReason(bet),
    [formatBetParent(bet), formatBetProgress(bet, earlyEnd)]
      .filter(Boolean)
      .join(' · '),
  ].filter(Boolean);
  const passedOver = formatPassedOver(bet);
  return (
    <View>
      {branches && (
        <BranchLines {...branches} depth={bet.depth} indent={indent} />
      )}
      <View
        style={[styles.row, {marginLeft: bet.depth * indent + NODE_GUTTER}]}>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <BetTitle bet={bet} />
          </View>
          {controls?.canPress(bet) && (
            <IconButton
              icon={Zap}
              color="gold"
              label={translate('match.bet.pressAction', {
                bet: formatBetName(bet),
              })}
              onPress={() => controls.onPress(bet)}
              style={styles.action}
            />
          )}
          {controls?.canCancel(bet) && (
            <IconButton
              icon={X}
              color="textSecondary"
              label={translate('match.bet.cancelAction', {
                bet: formatBetName(bet),
              })}
              onPress={() => controls.onCancel(bet)}
              style={styles.action}
            />
          )}
          <BetStatusPill bet={bet} />
        </View>
        <View accessible style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {details.join('\n')}
          </Text>
          {passedOver && (
            <Text variant="caption" color="gold">
              {passedOver}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
});
