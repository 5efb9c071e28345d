import {View} from 'react-native';

import {Text} from 'components/Text';
import {getInitial} from 'utils/text';

import {useStyles} from './styles';

type Props = {name: string; team?: 'A' | 'B' | null};

/** The first letter of `name` on its side's colour, or on grey without a side. */
export function Avatar({name, team}: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, team && styles[team]]}>
      <Text variant="label" color={team ? 'onFill' : 'text'}>
        {getInitial(name)}
      </Text>
    </View>
  );
}
