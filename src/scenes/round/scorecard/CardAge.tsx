import Clock from 'lucide-react-native/icons/clock';
import {View} from 'react-native';

import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {selectServerTimeMs} from 'data/redux/clockSlice';
import {useAppSelector} from 'data/redux/hooks';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';
import {formatAge} from 'utils/dates';
import {useCurrentTime} from 'utils/useCurrentTime';

import {Dock} from '../Dock';
import {useStyles} from './styles';

const REFRESH_INTERVAL_MS = 20_000;

/** When the card last changed, so that a slow hole and a dead phone look different. */
export function CardAge() {
  const styles = useStyles();
  const {cardUpdatedAt, role} = useLoadedRound().round;
  const phoneTimeMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const now = new Date(
    useAppSelector(state => selectServerTimeMs(state, phoneTimeMs)),
  );
  return (
    <Dock>
      <View style={styles.age}>
        <ListRow
          title={
            cardUpdatedAt
              ? translate('round.scorecard.updated', {
                  age: formatAge(cardUpdatedAt, now),
                })
              : translate('round.scorecard.waiting')
          }
          subtitle={translate(
            role === 'viewer'
              ? 'round.scorecard.watching'
              : 'round.scorecard.hostScores',
          )}
          leading={<IconTile icon={Clock} />}
        />
      </View>
    </Dock>
  );
}
