import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {View} from 'react-native';
import {trigger as triggerHaptic} from 'react-native-haptic-feedback';

import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {isScoreEntered, type Score} from 'domain/nassau';
import {
  type CellAddress,
  CLEARED,
  getCellValue,
  MAX_GROSS,
  MIN_GROSS,
  PICKED_UP,
} from 'features/scoring/cells';
import {formatToPar} from 'features/scoring/formatToPar';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';

import {ScoreHistory} from './ScoreHistory';
import {useStyles} from './styles';

type Props = {
  cell: CellAddress;
  onSave: (score: Score) => void;
  onClose: () => void;
};

/** Any gross from 1 to 15 for one cell. Nothing is written until a button is pressed. */
export function StepperSheet({cell, onSave, onClose}: Props) {
  const styles = useStyles();
  const {round, match} = useLoadedRound();
  const {playerId, hole} = cell;
  const player = round.players.find(({id}) => id === playerId);
  const par = round.holes.find(({number}) => number === hole)?.par ?? MIN_GROSS;
  const savedValue = getCellValue(round.scores, cell);
  const [gross, setGross] = useState(savedValue.gross ?? par);
  const strokeCount = match.result.strokesByPlayer[playerId]?.[hole - 1] ?? 0;
  const label = translate('round.stepper.label');
  const details = [
    formatToPar(gross, par),
    strokeCount > 0 &&
      translate('round.stepper.net', {net: gross - strokeCount}),
  ];

  function step(change: number) {
    triggerHaptic('selection');
    setGross(gross + change);
  }

  return (
    <Sheet
      isOpen
      title={player?.name ?? ''}
      subtitle={translate('round.stepper.subtitle', {hole, par})}
      onClose={onClose}
      footer={
        <>
          <View style={styles.stepperActions}>
            <Button
              label={translate('round.stepper.pickedUp')}
              variant={savedValue.isPickedUp ? 'gold' : 'secondary'}
              onPress={() => onSave({...cell, ...PICKED_UP})}
              style={styles.stepperAction}
            />
            <Button
              label={translate('round.stepper.clear')}
              variant="secondary"
              isDisabled={!isScoreEntered(savedValue)}
              onPress={() => onSave({...cell, ...CLEARED})}
              style={styles.stepperAction}
            />
          </View>
          <Button
            label={translate('round.stepper.save', {gross})}
            onPress={() => onSave({...cell, gross, isPickedUp: false})}
          />
        </>
      }>
      <ScoreHistory cell={cell} />
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          variant="square"
          label={translate('common.decrease', {label})}
          isDisabled={gross <= MIN_GROSS}
          onPress={() => step(-1)}
          style={styles.stepButton}
        />
        <View aria-live="polite" style={styles.stepValue}>
          <Text variant="hero">{gross}</Text>
          <Text variant="label" color={gross < par ? 'gold' : 'textSecondary'}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          variant="square"
          label={translate('common.increase', {label})}
          isDisabled={gross >= MAX_GROSS}
          onPress={() => step(1)}
          style={styles.stepButton}
        />
      </View>
    </Sheet>
  );
}
