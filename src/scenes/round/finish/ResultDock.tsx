import {useNavigation} from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {formatSettlement, getSettlementSummary} from 'features/match';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';

import {Dock} from '../Dock';
import {useStyles} from './styles';

/** A finished round's result, and the way to its settlement. */
export function ResultDock() {
  const styles = useStyles();
  const navigation = useNavigation();
  const {round, match} = useLoadedRound();
  return (
    <Dock>
      <View style={styles.dockContent}>
        <ListRow
          title={formatSettlement(match)}
          subtitle={
            getSettlementSummary(match).earlyEndNote ??
            translate('round.finish.finished')
          }
          leading={<IconTile icon={Trophy} />}
        />
        <Button
          label={translate('round.finish.seeSettlement')}
          onPress={() => navigation.navigate('Settlement', {roundId: round.id})}
        />
      </View>
    </Dock>
  );
}
