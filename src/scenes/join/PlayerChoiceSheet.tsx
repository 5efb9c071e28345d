import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {FieldError} from 'components/FieldError';
import {Icon} from 'components/Icon';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Touchable} from 'components/Touchable';
import {formatTerms} from 'features/match';
import {translate} from 'i18n';

import {findMatchingPlayer} from './findMatchingPlayer';
import {useStyles} from './styles';
import type {Candidate} from './useJoinViewModel';

type OptionProps = {
  title: string;
  subtitle: string;
  leading: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

function Option({isSelected, isDisabled, onPress, ...row}: OptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <ListRow {...row}>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accentText' : 'neutralFill'}
          size={22}
        />
      </ListRow>
    </Touchable>
  );
}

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
  const styles = useStyles();
  const matchingPlayer = findMatchingPlayer(round.players, displayName);
  const [selectedPlayer, setSelectedPlayer] = useState(matchingPlayer);
  const title = matchingPlayer
    ? translate('join.choice.matchTitle', {name: matchingPlayer.name})
    : translate('join.choice.title');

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
      <View role="radiogroup" aria-label={title} style={styles.options}>
        <Option
          title={translate('join.choice.watch')}
          subtitle={translate('join.choice.watchHint')}
          leading={<IconTile icon={Eye} size={36} />}
          isSelected={selectedPlayer === undefined}
          onPress={() => setSelectedPlayer(undefined)}
        />
        {round.players.map(player => (
          <Option
            key={player.id}
            title={player.name}
            subtitle={
              player.isClaimed
                ? translate('join.choice.claimed')
                : translate('join.choice.player', {
                    side: player.team,
                    handicap: player.handicapIndex.toFixed(1),
                  })
            }
            leading={<Avatar name={player.name} team={player.team} />}
            isSelected={player === selectedPlayer}
            isDisabled={player.isClaimed}
            onPress={() => setSelectedPlayer(player)}
          />
        ))}
      </View>
    </Sheet>
  );
}
