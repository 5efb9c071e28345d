import Eye from 'lucide-react-native/icons/eye';
import {useState} from 'react';

import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {FieldError} from 'components/FieldError';
import {IconTile} from 'components/IconTile';
import {RadioGroup, RadioOption} from 'components/RadioOption';
import {Sheet} from 'components/Sheet';
import type {RoundPlayer} from 'data/api/types';
import {formatTerms} from 'features/match';
import {translate} from 'i18n';

import {findMatchingPlayer} from './findMatchingPlayer';
import type {Candidate} from './useJoinViewModel';

type Props = {
  candidate: Candidate;
  isJoining: boolean;
  error?: string;
  /** `playerId` is undefined for a viewer. */
  onConfirm: (playerId?: string) => void;
  onClose: () => void;
};

/** Offers the player whose name matches the joiner's. Otherwise watching is preselected. */
export function PlayerChoiceSheet({
  candidate: {round, displayName},
  isJoining,
  error,
  onConfirm,
  onClose,
}: Props) {
  const matchingPlayer = findMatchingPlayer(round.players, displayName);
  const ownPlayer = round.players.find(
    ({id}) => id === round.membership?.playerId,
  );
  const [selectedPlayer, setSelectedPlayer] = useState(matchingPlayer);
  const isTaken = (player: RoundPlayer) =>
    player.isClaimed && player !== ownPlayer;
  const title = matchingPlayer
    ? translate('join.choice.matchTitle', {name: matchingPlayer.name})
    : translate('join.choice.title');

  const renderPlayer = (player: RoundPlayer) => (
    <RadioOption
      key={player.id}
      title={player.name}
      subtitle={
        isTaken(player)
          ? translate('join.choice.claimed')
          : translate('join.choice.player', {
              side: player.team,
              handicap: player.handicapIndex.toFixed(1),
            })
      }
      leading={<Avatar name={player.name} team={player.team} />}
      isSelected={player === selectedPlayer}
      isDisabled={isTaken(player)}
      onPress={() => setSelectedPlayer(player)}
    />
  );

  return (
    <Sheet
      isOpen
      title={title}
      subtitle={`${round.courseName} · ${formatTerms(round)}`}
      onClose={onClose}
      footer={
        <>
          <FieldError message={error} />
          <Button
            label={
              selectedPlayer
                ? translate('join.choice.joinAs', {name: selectedPlayer.name})
                : translate('join.choice.joinAsViewer')
            }
            isLoading={isJoining}
            onPress={() => onConfirm(selectedPlayer?.id)}
          />
        </>
      }>
      <RadioGroup label={title}>
        {matchingPlayer && renderPlayer(matchingPlayer)}
        {!ownPlayer && (
          <RadioOption
            title={translate('join.choice.watch')}
            subtitle={translate('join.choice.watchHint')}
            leading={<IconTile icon={Eye} size={36} />}
            isSelected={selectedPlayer === undefined}
            onPress={() => setSelectedPlayer(undefined)}
          />
        )}
        {round.players
          .filter(player => player !== matchingPlayer)
          .map(renderPlayer)}
      </RadioGroup>
    </Sheet>
  );
}
