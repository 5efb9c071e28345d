import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Segment} from 'domain/nassau';
import {formatBetCount} from 'features/match';
import {translate} from 'i18n';

import {useStyles} from './styles';

const MIN_COLLAPSIBLE_BET_COUNT = 6;

type Props = {
  segment: Segment;
  betCount: number;
  isCollapsed: boolean;
  onToggle: () => void;
};

/** The top of a segment's card. A long segment can hide its presses. */
export function SegmentHeader({
  segment,
  betCount,
  isCollapsed,
  onToggle,
}: Props) {
  const styles = useStyles();
  const title = (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      style={styles.title}>
      {translate(`match.segments.${segment}`)}
    </Text>
  );
  return (
    <View style={[styles.cardBody, styles.cardTop]}>
      {betCount < MIN_COLLAPSIBLE_BET_COUNT && !isCollapsed ? (
        <View style={styles.plainHeader}>{title}</View>
      ) : (
        <Touchable
          aria-expanded={!isCollapsed}
          onPress={onToggle}
          style={styles.toggle}>
          {title}
          <Text variant="caption" color="textSecondary">
            {formatBetCount(betCount)}
          </Text>
          <Icon
            icon={isCollapsed ? ChevronDown : ChevronUp}
            size={18}
            color="textSecondary"
          />
        </Touchable>
      )}
    </View>
  );
}
