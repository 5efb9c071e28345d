import {View} from 'react-native';

import {Text} from 'components/Text';
import {useScoreHistory} from 'data/redux/rounds';
import {findScore} from 'data/sync/snapshot';
import type {CellAddress} from 'features/scoring/cells';
import {formatCellValue} from 'features/scoring/describeNotice';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';
import {formatTime} from 'utils/dates';

import {useStyles} from './styles';

const MAX_EDIT_COUNT = 4;

/** Who entered and changed a cell, latest first. Offline, it has only the latest edit. */
export function ScoreHistory({cell}: {cell: CellAddress}) {
  const styles = useStyles();
  const {round} = useLoadedRound();
  const {data: serverEdits = []} = useScoreHistory(round.id, cell);
  const latestEdit = findScore(round.scores, cell);
  if (!latestEdit) {
    return null;
  }
  const edits = [
    latestEdit,
    ...serverEdits.filter(edit => edit.operationId !== latestEdit.operationId),
  ];
  return (
    <View style={styles.history}>
      <Text role="heading" variant="overline" color="textSecondary">
        {translate('round.stepper.history')}
      </Text>
      {edits.slice(0, MAX_EDIT_COUNT).map(edit => (
        <View key={edit.operationId} style={styles.historyRow}>
          <Text
            variant="caption"
            color={edit === latestEdit ? 'text' : 'textSecondary'}
            style={styles.historyName}>
            {translate('round.stepper.edit', {
              name:
                edit.enteredByName ?? translate('round.stepper.formerMember'),
              value: formatCellValue(edit),
            })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTime(edit.updatedAt)}
          </Text>
        </View>
      ))}
    </View>
  );
}
