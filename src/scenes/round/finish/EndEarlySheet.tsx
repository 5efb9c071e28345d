import Swords from 'lucide-react-native/icons/swords';
import {useState} from 'react';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {RadioGroup, RadioOption} from 'components/RadioOption';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import type {EarlyEnd} from 'domain/nassau';
import {useDuelView} from 'features/duels';
import {formatSettlement} from 'features/match';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';

const OPTIONS: EarlyEnd[] = ['void', 'pay'];

type Props = {
  onConfirm: (earlyEnd: EarlyEnd) => void;
  onClose: () => void;
};

/** Asks what happens to the live bets, showing what each choice pays. */
export function EndEarlySheet({onConfirm, onClose}: Props) {
  const {round, match} = useLoadedRound();
  const duelPhase = useDuelView(round)?.phase;
  const [choice, setChoice] = useState<EarlyEnd>('void');
  return (
    <Sheet
      isOpen
      title={translate('round.finish.endEarlyTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={translate('round.finish.confirmEndEarly')}
            onPress={() => onConfirm(choice)}
          />
          <Button
            label={translate('round.finish.keepPlaying')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }>
      <Text color="textSecondary">
        {translate('round.finish.endEarlyMessage')}
      </Text>
      <RadioGroup label={translate('round.finish.unfinishedBets')}>
        {OPTIONS.map(earlyEnd => (
          <RadioOption
            key={earlyEnd}
            title={translate(`round.finish.options.${earlyEnd}`)}
            subtitle={formatSettlement({...match, earlyEnd})}
            isSelected={earlyEnd === choice}
            onPress={() => setChoice(earlyEnd)}
          />
        ))}
      </RadioGroup>
      {(duelPhase === 'live' || duelPhase === 'underReview') && (
        <Banner icon={Swords} message={translate('duels.endEarlyWarning')} />
      )}
    </Sheet>
  );
}
