import Lock from 'lucide-react-native/icons/lock';
import Swords from 'lucide-react-native/icons/swords';
import {FormProvider} from 'react-hook-form';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {DiscardGuard} from 'components/DiscardGuard';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {useRound, type Round} from 'data/redux/rounds';
import {useDuelView} from 'features/duels';
import {
  CourseSection,
  PlayersSection,
  RulesSection,
  StakeSection,
} from 'features/setup/fields';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/routes';

import {ReviewSheet} from './ReviewSheet';
import {useEditRoundViewModel} from './useEditRoundViewModel';

function EditRoundForm({round}: {round: Round}) {
  const {form, hasUnsavedInput, submitForm, review, saveSetup, cancelReview} =
    useEditRoundViewModel(round);
  const hasLinkedDuel = Boolean(useDuelView(round)?.match);
  return (
    <FormProvider {...form}>
      <Screen
        header={
          <Header
            title={translate('setup.edit.title')}
            subtitle={round.courseName}
          />
        }
        footer={
          <Button
            label={translate('setup.edit.save')}
            isDisabled={!hasUnsavedInput}
            onPress={submitForm}
          />
        }>
        {hasLinkedDuel && (
          <Banner icon={Swords} message={translate('duels.editNote')} />
        )}
        <PlayersSection isRosterLocked />
        <CourseSection isStartingHoleLocked={round.manualPresses.length > 0} />
        <StakeSection />
        <RulesSection />
      </Screen>
      {review && (
        <ReviewSheet
          before={review.before}
          after={review.after}
          onConfirm={() => saveSetup(review.setup)}
          onCancel={cancelReview}
        />
      )}
      <DiscardGuard
        hasUnsavedInput={hasUnsavedInput}
        title={translate('setup.discard.editTitle')}
      />
    </FormProvider>
  );
}

export function EditRoundScene({route, navigation}: SceneProps<'EditRound'>) {
  const round = useRound(route.params.roundId);
  if (round?.role === 'host' && round.status === 'active') {
    return <EditRoundForm round={round} />;
  }
  return (
    <Screen header={<Header title={translate('setup.edit.title')} />}>
      <EmptyState
        icon={Lock}
        title={translate('setup.edit.unavailableTitle')}
        message={translate('setup.edit.unavailableMessage')}>
        <Button
          label={translate('setup.edit.leave')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </Screen>
  );
}
