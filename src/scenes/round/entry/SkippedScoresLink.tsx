import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import {Banner} from 'components/Banner';
import {Icon} from 'components/Icon';
import {Touchable} from 'components/Touchable';

import {useStyles} from './styles';

type Props = {message: string; onPress: () => void};

export function SkippedScoresLink({message, onPress}: Props) {
  const styles = useStyles();
  return (
    <Touchable hitSlop={6} onPress={onPress} style={styles.skipped}>
      <Banner icon={CircleAlert} message={message}>
        <Icon icon={ChevronRight} size={16} color="gold" />
      </Banner>
    </Touchable>
  );
}
