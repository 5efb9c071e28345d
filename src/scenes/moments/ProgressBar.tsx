import {View} from 'react-native';

import {useStyles} from './styles';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const styles = useStyles();
  const percent = Math.min(100, fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.progressTrack}>
      <View style={[styles.progressFill, {width: `${percent}%`}]} />
    </View>
  );
}
