import {View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {EditDescription} from 'features/scoring/describeEdit';
import {translate} from 'i18n';

import {useStyles} from './styles';

const ENTERING = FadeInDown.duration(200);

type Props = {description: EditDescription; onUndo: () => void};

/** Who won the hole and which presses opened, or what a correction changed. */
export function EditFeedback({description, onUndo}: Props) {
  const styles = useStyles();
  const {outcome, headline, detail, hasNewPress} = description;
  const winner = outcome === 'halved' ? null : outcome;
  return (
    <Animated.View
      entering={ENTERING}
      style={[styles.feedback, winner && styles[`feedback${winner}`]]}>
      <View role="status" style={styles.feedbackTexts}>
        <Text
          variant="label"
          color={winner ? `side${winner}Text` : 'text'}
          numberOfLines={2}>
          {headline}
        </Text>
        {detail !== null && (
          <Text variant="micro" color={hasNewPress ? 'gold' : 'textSecondary'}>
            {detail}
          </Text>
        )}
      </View>
      <Touchable onPress={onUndo} style={styles.undo}>
        <Text variant="label">{translate('round.entry.undo')}</Text>
      </Touchable>
    </Animated.View>
  );
}
