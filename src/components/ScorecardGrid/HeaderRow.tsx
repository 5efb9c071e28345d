import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Hole} from 'domain/nassau';
import type {Nine} from 'features/match';
import {translate} from 'i18n';
import {memoByValue} from 'utils/memoByValue';

import {GridCell} from './GridCell';
import {useStyles} from './styles';

type LinesProps = {
  title: ReactNode;
  par: string | number;
  index: string | number;
  isCompact: boolean;
  isLeading?: boolean;
};

/** The three header lines of one column. */
function HeaderLines({title, par, index, isCompact, isLeading}: LinesProps) {
  const styles = useStyles();
  return (
    <>
      <View
        style={[
          styles.headerTitle,
          isCompact && styles.compactHeaderTitle,
          isLeading && styles.leading,
        ]}>
        {title}
      </View>
      {[par, index].map((text, lineIndex) => (
        <Text
          key={lineIndex}
          variant="micro"
          color="textSecondary"
          align={isLeading ? undefined : 'center'}
          style={[
            !isCompact && styles.headerLine,
            isLeading && styles.leading,
          ]}>
          {text}
        </Text>
      ))}
    </>
  );
}

const HoleHeader = memo(function HoleHeaderView({
  hole,
  isHighlighted,
  isCompact,
  onPress,
}: {
  hole: Hole;
  isHighlighted: boolean;
  isCompact: boolean;
  onPress?: (hole: number) => void;
}) {
  const styles = useStyles();
  const {number, par, strokeIndex} = hole;
  return (
    <GridCell
      label={translate('match.card.spokenHole', {number, par, strokeIndex})}
      onPress={onPress && (() => onPress(number))}
      style={styles.headerColumn}>
      <HeaderLines
        title={
          <Text variant="label" color={isHighlighted ? 'gold' : 'text'}>
            {number}
          </Text>
        }
        par={par}
        index={strokeIndex}
        isCompact={isCompact}
      />
    </GridCell>
  );
});

type EndProps = {nine: Nine; isCompact: boolean};

const NineSwitch = memo(function NineSwitchView({
  nine,
  isCompact,
  onPress,
}: EndProps & {onPress: () => void}) {
  const styles = useStyles();
  return (
    <GridCell
      label={translate(`match.card.switchFrom.${nine}`)}
      onPress={onPress}
      style={styles.labelColumn}>
      <HeaderLines
        title={
          <>
            <Text variant="micro" style={styles.endTitle}>
              {translate(`match.shortSegments.${nine}`)}
            </Text>
            <Icon icon={ChevronsUpDown} size={13} />
          </>
        }
        par={translate('match.card.par')}
        index={translate('match.card.index')}
        isCompact={isCompact}
        isLeading
      />
    </GridCell>
  );
});

const TotalHeader = memo(function TotalHeaderView({
  nine,
  par,
  hasRoundTotal,
  isCompact,
}: EndProps & {par: number; hasRoundTotal: boolean}) {
  const styles = useStyles();
  return (
    <GridCell
      label={translate('match.card.spokenPar', {
        nine: translate(`match.segments.${nine}`),
        par,
      })}
      style={styles.totalColumn}>
      <HeaderLines
        title={
          <Text variant="micro" style={styles.endTitle}>
            {translate(`match.card.totals.${nine}`)}
          </Text>
        }
        par={par}
        index={hasRoundTotal ? translate('match.card.roundTotal') : ''}
        isCompact={isCompact}
      />
    </GridCell>
  );
});

type Props = EndProps & {
  holes: readonly Hole[];
  par: number;
  hasRoundTotal: boolean;
  highlightedHole: number | null;
  onToggleNine: () => void;
  onHolePress?: (hole: number) => void;
};

export const HeaderRow = memoByValue(function HeaderRowView({
  nine,
  holes,
  par,
  hasRoundTotal,
  highlightedHole,
  isCompact,
  onToggleNine,
  onHolePress,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.headerRow}>
      <NineSwitch nine={nine} isCompact={isCompact} onPress={onToggleNine} />
      {holes.map((hole, index) => (
        <HoleHeader
          key={index}
          hole={hole}
          isHighlighted={hole.number === highlightedHole}
          isCompact={isCompact}
          onPress={onHolePress}
        />
      ))}
      <TotalHeader
        nine={nine}
        par={par}
        hasRoundTotal={hasRoundTotal}
        isCompact={isCompact}
      />
    </View>
  );
});
