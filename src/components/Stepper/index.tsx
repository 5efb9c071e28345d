import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {useStyles} from './styles';

type Props = {
  /** Names the two buttons for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  isDisabled?: boolean;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  isDisabled,
  formatValue = String,
  onChange,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        variant="square"
        label={translate('common.decrease', {label})}
        isDisabled={isDisabled || value <= min}
        onPress={() => onChange(value - step)}
      />
      <Text
        aria-live="polite"
        variant="title"
        align="center"
        style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        variant="square"
        label={translate('common.increase', {label})}
        isDisabled={isDisabled || value >= max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}
