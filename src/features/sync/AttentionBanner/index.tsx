import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {StyleProp, ViewStyle} from 'react-native';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {useAppSelector} from 'data/redux/hooks';
import {type Round, selectRoundNeedingAttention} from 'data/redux/rounds';
import {translate} from 'i18n';

import {useStyles} from './styles';

type Props = {onOpen(round: Round): void; style?: StyleProp<ViewStyle>};

/** Points to a round whose write failed after the user had left its screen. */
export function AttentionBanner({onOpen, style}: Props) {
  const styles = useStyles();
  const round = useAppSelector(selectRoundNeedingAttention);
  if (!round) {
    return null;
  }
  return (
    <Banner
      icon={CircleAlert}
      tone="accent"
      message={translate('sync.needsAttention', {courseName: round.courseName})}
      style={[styles.banner, style]}>
      <Button
        label={translate('sync.open')}
        variant="secondary"
        isCompact
        onPress={() => onOpen(round)}
      />
    </Banner>
  );
}
