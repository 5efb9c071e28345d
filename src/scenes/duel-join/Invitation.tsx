import Flag from 'lucide-react-native/icons/flag';
import Swords from 'lucide-react-native/icons/swords';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {FieldError} from 'components/FieldError';
import {Glow} from 'components/Gradient';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import type {Duel} from 'data/duels';
import {
  ConnectionNotice,
  listDuelPlayers,
  PairPicker,
  RoundPicker,
  TermsCard,
} from 'features/duels';
import {getShortName, getSideNames, joinNames} from 'features/match';
import {StrokesCard} from 'features/setup/fields/StrokesCard';
import {translate} from 'i18n';

import {useStyles} from './styles';
import {
  type InvitationProps,
  useInvitationViewModel,
} from './useInvitationViewModel';

function Challengers({duel, isOwn}: {duel: Duel; isOwn: boolean}) {
  const styles = useStyles();
  const players = listDuelPlayers(duel.sideA.players, []);
  return (
    <Card isHighlighted>
      <Glow />
      <Text role="heading" variant="title" align="center">
        {translate(
          isOwn ? 'duels.invitation.ownTitle' : 'duels.invitation.title',
        )}
      </Text>
      <View style={styles.challengers}>
        {players.map(player => (
          <View key={player.id} accessible style={styles.challenger}>
            <Avatar name={player.name} team="A" />
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {getShortName(player, players)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {player.handicapIndex.toFixed(1)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** An open duel's terms and players, and the choice of a round to link. */
export function Invitation(props: InvitationProps) {
  const {duel} = props;
  const viewModel = useInvitationViewModel(props);
  const {lineup, duelPlayers, showOwnDuel} = viewModel;
  const {round} = lineup;

  const footer = round ? (
    <>
      <ConnectionNotice lineup={lineup} />
      <FieldError message={viewModel.error} />
      {duelPlayers && (
        <Text variant="caption" color="textSecondary" align="center">
          {translate('duels.invitation.lineup', {
            names: joinNames(getSideNames(duelPlayers, 'B')),
          })}
        </Text>
      )}
      <Button
        label={translate('duels.join')}
        icon={Swords}
        isLoading={viewModel.isJoining}
        isDisabled={!viewModel.canJoin}
        onPress={() => viewModel.linkRound(round.id)}
      />
    </>
  ) : (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {translate(
          showOwnDuel
            ? 'duels.invitation.ownMessage'
            : 'duels.invitation.noRoundMessage',
        )}
      </Text>
      <Button
        label={translate('duels.invitation.startOnCourse')}
        icon={Flag}
        variant={showOwnDuel ? 'secondary' : 'primary'}
        onPress={viewModel.startRound}
      />
      {showOwnDuel && (
        <Button
          label={translate('duels.invitation.show')}
          onPress={showOwnDuel}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<Header title={translate('duels.join')} subtitle={duel.code} />}
      footer={footer}>
      <Challengers duel={duel} isOwn={showOwnDuel !== undefined} />
      {viewModel.warnings.map(message => (
        <Banner key={message} icon={TriangleAlert} message={message} />
      ))}
      <TermsCard duel={duel} />
      {lineup.options.length > 0 && <RoundPicker lineup={lineup} />}
      <PairPicker lineup={lineup} sideSize={viewModel.sideSize} />
      {duelPlayers && (
        <StrokesCard players={duelPlayers} allowancePct={duel.allowancePct} />
      )}
    </Screen>
  );
}
