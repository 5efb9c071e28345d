import {View} from 'react-native';

import {useStyles} from './styles';

export function Divider() {
  return <View style={useStyles().divider} />;
}
