import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {translate} from 'i18n';

import {useStyles} from './styles';

/** Opens Join or Create, with the round `roundId` picked. */
export function StartDuelButtons({roundId}: {roundId?: string}) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.buttons}>
      <Button
        label={translate('duels.join')}
        variant="secondary"
        onPress={() => navigation.navigate('DuelJoin', {roundId})}
        style={styles.button}
      />
      <Button
        label={translate('duels.create')}
        onPress={() => navigation.navigate('DuelCreate', {roundId})}
        style={styles.button}
      />
    </View>
  );
}
