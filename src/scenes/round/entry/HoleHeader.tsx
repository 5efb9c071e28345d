import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Zap from 'lucide-react-native/icons/zap';
import {memo} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import type {Hole} from 'domain/nassau';
import {translate} from 'i18n';

import {useStyles} from './styles';

// These hold icons, which are costly to redraw on every hole.
const MemoButton = memo(Button);
const MemoIconButton = memo(IconButton);

type Props = {
  hole: Hole;
  hasPrevious: boolean;
  hasNext: boolean;
  canPress: boolean;
  onPrevious: () => void;
  onNext: () => void;
  /** Each of these two is shown only when given. */
  onPress?: () => void;
  onFinish?: () => void;
};

export const HoleHeader = memo(function HoleHeaderView({
  hole: {number, par, strokeIndex},
  hasPrevious,
  hasNext,
  canPress,
  onPrevious,
  onNext,
  onPress,
  onFinish,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.holeHeader}>
      <MemoIconButton
        icon={ChevronLeft}
        label={translate('round.entry.previousHole')}
        isDisabled={!hasPrevious}
        onPress={onPrevious}
        style={styles.previousHole}
      />
      <View style={styles.holeTitles}>
        <Text role="heading" aria-live="polite" variant="title">
          {translate('round.entry.hole', {hole: number})}
        </Text>
        <Text variant="micro" color="textSecondary" style={styles.holeDetail}>
          {translate('round.entry.parAndIndex', {par, strokeIndex})}
        </Text>
      </View>
      <MemoIconButton
        icon={ChevronRight}
        label={translate('round.entry.nextHole')}
        isDisabled={!hasNext}
        onPress={onNext}
      />
      {onPress && (
        <MemoButton
          label={translate('round.entry.press')}
          icon={Zap}
          variant="gold"
          isCompact
          isDisabled={!canPress}
          onPress={onPress}
          style={styles.holeButton}
        />
      )}
      {onFinish && (
        <MemoButton
          label={translate('round.entry.finish')}
          icon={Flag}
          isCompact
          onPress={onFinish}
          style={styles.holeButton}
        />
      )}
    </View>
  );
});
