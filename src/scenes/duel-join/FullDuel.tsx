import {StackActions, useNavigation} from '@react-navigation/native';
import Swords from 'lucide-react-native/icons/swords';
import Users from 'lucide-react-native/icons/users';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {type Duel, selectDuelRoundId} from 'data/duels';
import {useAppSelector} from 'data/redux/hooks';
import {useShowDuel} from 'features/duels';
import {translate} from 'i18n';

type Props = {duel: Duel; roundId?: string; onChangeCode: () => void};

/** A duel that has its two groups. This phone's may be one of them. */
export function FullDuel({duel, roundId, onChangeCode}: Props) {
  const navigation = useNavigation();
  const showDuel = useShowDuel();
  const linkedRoundId = useAppSelector(state =>
    selectDuelRoundId(state, duel.id),
  );
  return (
    <Screen
      header={<Header title={translate('duels.join')} />}
      footer={
        <>
          <Button
            label={translate('duels.invitation.changeCode')}
            variant="secondary"
            onPress={onChangeCode}
          />
          {linkedRoundId ? (
            <Button
              label={translate('duels.invitation.show')}
              onPress={() => showDuel(linkedRoundId)}
            />
          ) : (
            <Button
              label={translate('duels.create')}
              onPress={() =>
                navigation.dispatch(
                  StackActions.replace('DuelCreate', {roundId}),
                )
              }
            />
          )}
        </>
      }>
      {linkedRoundId ? (
        <EmptyState
          icon={Swords}
          title={translate('duels.invitation.joinedTitle')}
          message={translate('duels.invitation.joinedMessage')}
        />
      ) : (
        <EmptyState
          icon={Users}
          title={translate('errors.duel_full')}
          message={translate('duels.invitation.fullMessage')}
        />
      )}
    </Screen>
  );
}
