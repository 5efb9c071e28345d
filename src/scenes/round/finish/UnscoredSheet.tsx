import CloudRain from 'lucide-react-native/icons/cloud-rain';

import {Button} from 'components/Button';
import {HoleStrip} from 'components/HoleStrip';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {getPlayOrder} from 'domain/nassau';
import {formatUnscoredHoles, type Match} from 'features/match';
import {translate} from 'i18n';

type Props = {
  match: Match;
  onShowHole: (hole: number) => void;
  onEndEarly: () => void;
  onClose: () => void;
};

/** Blocks Finish Round and lists the unscored holes. */
export function UnscoredSheet({match, onShowHole, onEndEarly, onClose}: Props) {
  const {holeResults, startingHole} = match.result;
  const title = formatUnscoredHoles(holeResults);
  const hole = getPlayOrder(startingHole).find(
    number => !holeResults[number - 1],
  );
  if (title === null || hole === undefined) {
    return null;
  }
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={translate('round.finish.goToHole', {hole})}
            onPress={() => onShowHole(hole)}
          />
          <Button
            label={translate('round.finish.endEarly')}
            icon={CloudRain}
            variant="secondary"
            onPress={onEndEarly}
          />
        </>
      }>
      <HoleStrip holeResults={holeResults} />
      <Text color="textSecondary">
        {translate('round.finish.blockedMessage')}
      </Text>
    </Sheet>
  );
}
