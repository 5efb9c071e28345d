import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import {showToast} from 'components/Toast';
import {getErrorText} from 'data/api/errorText';
import type {RoundPlayer} from 'data/api/types';
import {useAppDispatch} from 'data/redux/hooks';
import {releasePlayer, useMembers, type Round} from 'data/redux/rounds';
import {translate} from 'i18n';

const COLLAPSED_MEMBER_COUNT = 8;

type Claim = {player: RoundPlayer; memberName: string};

type ReleaseSheetProps = {roundId: string; claim: Claim; onClose: () => void};

function ReleaseSheet({roundId, claim, onClose}: ReleaseSheetProps) {
  const dispatch = useAppDispatch();
  const {player, memberName} = claim;
  const {name} = player;
  const release = useMutation({
    mutationFn: () => dispatch(releasePlayer(roundId, player.id)),
    onSuccess: () => {
      onClose();
      showToast(translate('share.members.released', {name}));
    },
  });
  return (
    <ConfirmSheet
      isOpen
      title={translate('share.members.releaseTitle', {name})}
      message={translate('share.members.releaseMessage', {name, memberName})}
      confirmLabel={translate('share.members.release')}
      isLoading={release.isPending}
      error={release.error ? getErrorText(release.error) : undefined}
      onConfirm={() => release.mutate()}
      onCancel={onClose}
    />
  );
}

/** Everyone who has joined the host's round, with a way to release a claimed player. */
export function MemberList({round}: {round: Round}) {
  const {data: members, error, refetch} = useMembers(round.id);
  const [isExpanded, setExpanded] = useState(false);
  const [claimToRelease, setClaimToRelease] = useState<Claim>();
  const guests = members?.filter(member => member.role !== 'host') ?? [];
  const shownGuests = isExpanded
    ? guests
    : guests.slice(0, COLLAPSED_MEMBER_COUNT);

  return (
    <Card title={translate('share.members.title')}>
      {guests.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {error
            ? getErrorText(error)
            : translate(members ? 'share.members.empty' : 'common.loading')}
        </Text>
      )}
      {error && !members && (
        <Button
          label={translate('common.retry')}
          variant="secondary"
          isCompact
          onPress={() => refetch()}
        />
      )}
      {shownGuests.map(({id, displayName, playerId}) => {
        const player = round.players.find(each => each.id === playerId);
        return (
          <ListRow
            key={id}
            title={displayName}
            subtitle={
              player
                ? translate('share.members.playsAs', {name: player.name})
                : translate('share.members.watching')
            }
            leading={<Avatar name={displayName} team={player?.team} />}>
            {player && (
              <Button
                label={translate('share.members.release')}
                aria-label={translate('share.members.releaseLabel', {
                  name: player.name,
                })}
                variant="secondary"
                isCompact
                onPress={() =>
                  setClaimToRelease({player, memberName: displayName})
                }
              />
            )}
          </ListRow>
        );
      })}
      {shownGuests.length < guests.length && (
        <Button
          label={translate('share.members.showAll', {count: guests.length})}
          variant="plain"
          onPress={() => setExpanded(true)}
        />
      )}
      {claimToRelease && (
        <ReleaseSheet
          roundId={round.id}
          claim={claimToRelease}
          onClose={() => setClaimToRelease(undefined)}
        />
      )}
    </Card>
  );
}
