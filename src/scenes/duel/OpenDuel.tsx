import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {Button} from 'components/Button';
import {CodeCard} from 'components/CodeCard';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Text} from 'components/Text';
import {getErrorText} from 'data/api/errorText';
import {cancelDuel, type Duel} from 'data/duels';
import {useAppDispatch} from 'data/redux/hooks';
import type {Round} from 'data/redux/rounds';
import {createDuelLink} from 'features/codes/links';
import {ShareLinkButtons} from 'features/codes/ShareLinkButtons';
import {formatDuelTerms, TermsCard} from 'features/duels';
import {translate} from 'i18n';
import {useServices} from 'services';

import {TabPage} from './TabPage';

function CancelButton({roundId, duelId}: {roundId: string; duelId: string}) {
  const dispatch = useAppDispatch();
  const [isConfirming, setConfirming] = useState(false);
  const cancellation = useMutation({
    mutationFn: () => dispatch(cancelDuel(roundId, duelId)),
    onSuccess: () => setConfirming(false),
  });

  function closeSheet() {
    cancellation.reset();
    setConfirming(false);
  }

  return (
    <>
      <Button
        label={translate('duels.open.cancel')}
        variant="danger"
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={translate('duels.open.cancelTitle')}
        message={translate('duels.open.cancelMessage')}
        confirmLabel={translate('duels.open.confirmCancel')}
        cancelLabel={translate('duels.open.keep')}
        isLoading={cancellation.isPending}
        error={
          cancellation.error ? getErrorText(cancellation.error) : undefined
        }
        onConfirm={() => cancellation.mutate()}
        onCancel={closeSheet}
      />
    </>
  );
}

/** The code to send, until a second group joins. */
export function OpenDuel({round, duel}: {round: Round; duel: Duel}) {
  const {serverUrl} = useServices();
  const {code, courseName} = duel;
  const link = createDuelLink(serverUrl, code);
  return (
    <TabPage
      actions={
        <ShareLinkButtons
          link={link}
          title={translate('duels.open.shareTitle')}
          message={translate('duels.open.shareMessage', {
            code,
            courseName,
            terms: formatDuelTerms(duel),
          })}
        />
      }>
      <Text role="heading" variant="heading" align="center">
        {translate('duels.open.title')}
      </Text>
      <CodeCard
        code={code}
        link={link}
        caption={translate('duels.open.caption')}
      />
      <TermsCard duel={duel} />
      {round.role === 'host' && (
        <CancelButton roundId={round.id} duelId={duel.id} />
      )}
    </TabPage>
  );
}
