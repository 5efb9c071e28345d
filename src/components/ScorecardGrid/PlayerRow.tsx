import {View} from 'react-native';

import {Text} from 'components/Text';
import type {Nine, ScorecardRow} from 'features/match';
import {translate} from 'i18n';
import {memoByValue} from 'utils/memoByValue';

import type {Density} from '.';
import {GridCell} from './GridCell';
import {ScoreCell} from './ScoreCell';
import {useStyles} from './styles';

type Props = {
  row: ScorecardRow;
  nine: Nine;
  density: Density;
  onCellPress?: (playerId: string, hole: number) => void;
};

export const PlayerRow = memoByValue(function PlayerRowView({
  row,
  nine,
  density,
  onCellPress,
}: Props) {
  const styles = useStyles();
  const {player, shortName, cells, nineTotal, roundTotal} = row;
  const spokenTotals = [
    player.name,
    `${translate(`match.segments.${nine}`)} ${nineTotal || translate('match.card.spokenEmpty')}`,
    roundTotal && `${translate('match.segments.total')} ${roundTotal}`,
  ];
  return (
    <View
      style={[styles.row, density !== 'regular' && styles[`${density}Row`]]}>
      <View aria-hidden style={[styles.labelColumn, styles.label]}>
        <Text
          variant="micro"
          color={`side${player.team}Text`}
          numberOfLines={1}
          style={styles.name}>
          {shortName}
        </Text>
      </View>
      {cells.map((cell, index) => (
        <ScoreCell
          key={index}
          {...cell}
          player={player}
          onPress={onCellPress}
        />
      ))}
      <GridCell
        label={spokenTotals.filter(Boolean).join(', ')}
        style={[styles.totalColumn, styles.total]}>
        <Text variant="label" style={styles.nineTotal}>
          {nineTotal}
        </Text>
        {roundTotal !== '' && (
          <Text variant="micro" color="textSecondary" style={styles.roundTotal}>
            {roundTotal}
          </Text>
        )}
      </GridCell>
    </View>
  );
});
