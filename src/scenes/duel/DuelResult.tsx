import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import {View} from 'react-native';

import {Banner} from 'components/Banner';
import {BetList} from 'components/BetList';
import {Button} from 'components/Button';
import {ResultImage} from 'components/ResultImage';
import {type DuelView, getOtherSide} from 'features/duels';
import type {Match} from 'features/match';
import {useShareResult} from 'features/sharing/useShareResult';
import {translate} from 'i18n';
import {formatDate} from 'utils/dates';

import {DuelCard} from './DuelCard';
import {DuelDetails} from './DuelDetails';
import {useStyles} from './styles';
import {ActionDock} from './TabPage';

/** The settlement of a duel whose rounds are both finished. */
export function DuelResult({view, match}: {view: DuelView; match: Match}) {
  const styles = useStyles();
  const {imageRef, isSharing, shareImage} = useShareResult(match);
  const {duel, ownSide} = view;
  const caption = translate('duels.tab.caption', {
    courseName: duel.courseName,
    date: formatDate(duel.createdAt),
  });
  return (
    <View style={styles.fill}>
      <BetList
        match={match}
        header={
          <>
            {duel[`side${getOtherSide(ownSide)}`]?.isDeleted && (
              <Banner
                icon={Lock}
                tone="neutral"
                message={translate('duels.tab.standing')}
              />
            )}
            <ResultImage ref={imageRef} match={match} caption={caption} />
            <DuelCard view={view} match={match} />
          </>
        }
        footer={<DuelDetails duel={duel} />}
      />
      <ActionDock>
        <Button
          label={translate('duels.tab.share')}
          icon={Share}
          isLoading={isSharing}
          onPress={shareImage}
        />
      </ActionDock>
    </View>
  );
}
