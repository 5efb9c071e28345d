import Zap from 'lucide-react-native/icons/zap';
import {Fragment} from 'react';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {HoleStrip} from 'components/HoleStrip';
import {Scoreboard} from 'components/Scoreboard';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {formatBetCount, type Match} from 'features/match';
import {describeCorrection} from 'features/scoring/describeEdit';
import {translate} from 'i18n';

const VERSIONS = ['before', 'after'] as const;

type Props = {
  before: Match;
  after: Match;
  onConfirm: () => void;
  onCancel: () => void;
};

/** The match with and without an edit, and the presses and money that differ. */
export function ReviewSheet({onConfirm, onCancel, ...matches}: Props) {
  return (
    <Sheet
      isOpen
      title={translate('setup.edit.reviewTitle')}
      subtitle={translate('setup.edit.reviewSubtitle')}
      onClose={onCancel}
      footer={
        <>
          <Button label={translate('common.save')} onPress={onConfirm} />
          <Button
            label={translate('setup.discard.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        </>
      }>
      <Banner
        icon={Zap}
        message={describeCorrection(matches.before, matches.after)}
      />
      {VERSIONS.map(version => {
        const match = matches[version];
        return (
          <Fragment key={version}>
            <Text role="heading" variant="overline" color="textSecondary">
              {translate(`setup.edit.${version}`, {
                betCount: formatBetCount(match.result.bets.length),
              })}
            </Text>
            <Scoreboard match={match} isCompact />
            <HoleStrip holeResults={match.result.holeResults} />
          </Fragment>
        );
      })}
    </Sheet>
  );
}
