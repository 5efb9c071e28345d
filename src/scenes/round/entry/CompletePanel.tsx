import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flag from 'lucide-react-native/icons/flag';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {useStyles} from './styles';

type Props = {onPrevious: () => void; onFinish?: () => void};

/** Takes the place of the keys once every hole is decided. */
export function CompletePanel({onPrevious, onFinish}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.complete}>
      <View style={styles.holeHeader}>
        <IconButton
          icon={ChevronLeft}
          label={translate('round.entry.previousHole')}
          onPress={onPrevious}
          style={styles.previousHole}
        />
        <Text role="heading" variant="title">
          {translate('round.entry.complete')}
        </Text>
      </View>
      {onFinish && (
        <Button
          label={translate('round.finish.action')}
          icon={Flag}
          onPress={onFinish}
        />
      )}
    </View>
  );
}
