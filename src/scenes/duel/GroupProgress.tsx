import {View} from 'react-native';

import {Card} from 'components/Card';
import {Text} from 'components/Text';
import type {Side} from 'domain/nassau';
import type {DuelView} from 'features/duels';
import {getSideNames, joinNames, type Match} from 'features/match';
import {translate} from 'i18n';

import {useStyles} from './styles';

type Props = {view: DuelView; match: Match};

function formatProgress(holeCount: number, isFinished: boolean): string {
  if (isFinished) {
    return translate('duels.tab.finished');
  }
  return holeCount === 0
    ? translate('duels.tab.notStarted')
    : translate('duels.tab.thru', {count: holeCount});
}

function GroupRow({view, match, side}: Props & {side: Side}) {
  const styles = useStyles();
  const sideScores = match.result.sideScores[side];
  const holeCount = sideScores.filter(Boolean).length;
  const owner = translate(
    side === view.ownSide ? 'duels.tab.us' : 'duels.tab.them',
  );
  return (
    <View accessible style={styles.group}>
      <View style={styles.groupTitle}>
        <Text variant="label" color={`side${side}Text`}>
          {`${owner} · ${side}`}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.fill}>
          {joinNames(getSideNames(match.players, side))}
        </Text>
        <Text variant="label">
          {formatProgress(holeCount, view.isFinishedBySide[side])}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles[`progress${side}`],
            {width: `${(holeCount / sideScores.length) * 100}%`},
          ]}
        />
      </View>
    </View>
  );
}

/** How far each group has got. */
export function GroupProgress(props: Props) {
  return (
    <Card>
      <GroupRow {...props} side="A" />
      <GroupRow {...props} side="B" />
    </Card>
  );
}
