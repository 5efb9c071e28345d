import Flag from 'lucide-react-native/icons/flag';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {useLineup} from 'features/duels';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/routes';

import {DuelForm} from './DuelForm';

export function DuelCreateScene({navigation, route}: SceneProps<'DuelCreate'>) {
  const lineup = useLineup(route.params?.roundId);
  if (lineup.round) {
    return <DuelForm round={lineup.round} lineup={lineup} />;
  }
  return (
    <Screen
      header={<Header title={translate('duels.create')} />}
      footer={
        <Button
          label={translate('duels.lineup.startRound')}
          icon={Flag}
          onPress={() =>
            navigation.navigate('NewRound', {returnTo: 'DuelCreate'})
          }
        />
      }>
      <EmptyState
        icon={Flag}
        title={translate('duels.lineup.noRoundTitle')}
        message={translate(
          lineup.options.length > 0
            ? 'duels.lineup.allInDuelsMessage'
            : 'duels.lineup.noRoundMessage',
        )}
      />
    </Screen>
  );
}
