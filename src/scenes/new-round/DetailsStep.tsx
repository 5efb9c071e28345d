import Info from 'lucide-react-native/icons/info';
import {Keyboard} from 'react-native';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {
  CourseSection,
  PlayersSection,
  StakeSection,
} from 'features/setup/fields';
import {useRoundFormContext} from 'features/setup/roundForm';
import {translate} from 'i18n';

type Props = {
  /** Says where prefilled values came from. */
  note?: string;
  onNext: () => void;
};

export function DetailsStep({note, onNext}: Props) {
  const {handleSubmit} = useRoundFormContext();
  const submitStep = handleSubmit(() => {
    Keyboard.dismiss();
    onNext();
  });
  return (
    <Screen
      header={
        <Header title={translate('setup.newRound')}>
          <Text variant="caption" color="textSecondary">
            {translate('setup.step', {step: 1})}
          </Text>
        </Header>
      }
      footer={
        <Button label={translate('setup.next')} onPress={() => submitStep()} />
      }>
      {note !== undefined && <Banner icon={Info} message={note} />}
      <CourseSection />
      <PlayersSection />
      <StakeSection />
    </Screen>
  );
}
