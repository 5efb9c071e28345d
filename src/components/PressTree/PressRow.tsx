import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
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
import {memoByValue} from 'utils/memoByValue';

import {BranchLines} from './BranchLines';
import {NODE_GUTTER, useStyles} from './styles';

type Props = {
  bet: Bet;
  earlyEnd: Match['earlyEnd'];
  branches: Branches | undefined;
  indent: number;
  /** Each of these two is shown only when given. */
  onPress?: (bet: Bet) => void;
  onCancel?: (bet: Bet) => void;
};

export const PressRow = memoByValue(function PressRowView({
  bet,
  earlyEnd,
  branches,
  indent,
  onPress,
  onCancel,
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
          {onPress && (
            <IconButton
              icon={Zap}
              color="gold"
              label={translate('match.bet.pressAction', {
                bet: formatBetName(bet),
              })}
              onPress={() => onPress(bet)}
              style={styles.action}
            />
          )}
          {onCancel && (
            <IconButton
              icon={X}
              color="textSecondary"
              label={translate('match.bet.cancelAction', {
                bet: formatBetName(bet),
              })}
              onPress={() => onCancel(bet)}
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
