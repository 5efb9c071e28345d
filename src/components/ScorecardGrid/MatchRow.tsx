import {memo} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import type {MatchCell} from 'features/match';
import {translate} from 'i18n';
import {memoByValue} from 'utils/memoByValue';

import {GridCell} from './GridCell';
import {useStyles} from './styles';

const MarginCell = memo(function MarginCellView({
  text,
  leader,
  spokenText,
}: MatchCell) {
  const styles = useStyles();
  if (text === '') {
    return <View style={styles.cell} />;
  }
  return (
    <GridCell label={spokenText} style={styles.cell}>
      <Text
        variant="micro"
        color={leader ? `side${leader}Text` : 'textSecondary'}>
        {text}
      </Text>
    </GridCell>
  );
});

type Props = {cells: readonly MatchCell[]; isCompact: boolean};

/** The nine's base bet after each hole. */
export const MatchRow = memoByValue(function MatchRowView({
  cells,
  isCompact,
}: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        isCompact ? styles.compactMatchRow : styles.matchRow,
      ]}>
      <View style={[styles.labelColumn, styles.label]}>
        <Text variant="micro" color="textSecondary">
          {translate('match.card.match')}
        </Text>
      </View>
      {cells.map((cell, index) => (
        <MarginCell key={index} {...cell} />
      ))}
      <View style={styles.totalColumn} />
    </View>
  );
});
