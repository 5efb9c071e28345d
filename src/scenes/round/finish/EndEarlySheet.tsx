import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {EarlyEnd} from 'domain/nassau';
import {formatSettlement, type Match} from 'features/match';
import {translate} from 'i18n';

import {useStyles} from './styles';

const OPTIONS: EarlyEnd[] = ['void', 'pay'];

type Props = {
  match: Match;
  onConfirm: (earlyEnd: EarlyEnd) => void;
  onClose: () => void;
};

/** Asks what happens to the live bets, showing what each choice pays. */
export function EndEarlySheet({match, onConfirm, onClose}: Props) {
  const styles = useStyles();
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
      <View role="radiogroup" style={styles.options}>
        {OPTIONS.map(earlyEnd => {
          const isChosen = earlyEnd === choice;
          return (
            <Touchable
              key={earlyEnd}
              role="radio"
              aria-checked={isChosen}
              onPress={() => setChoice(earlyEnd)}
              style={[styles.option, isChosen && styles.chosenOption]}>
              <ListRow
                title={translate(`round.finish.options.${earlyEnd}`)}
                subtitle={formatSettlement({...match, earlyEnd})}>
                <Icon
                  icon={isChosen ? CircleCheck : Circle}
                  size={22}
                  color={isChosen ? 'accentText' : 'textSecondary'}
                />
              </ListRow>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
