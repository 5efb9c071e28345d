import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';

import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {RulesSection} from 'features/setup/fields';
import {translate} from 'i18n';

type Props = {isStarting: boolean; onStart: () => void};

/** The second step of New Round, whose form it reads from context. */
export function MatchRulesStep({isStarting, onStart}: Props) {
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <Header title={translate('setup.matchRules')}>
          <Text variant="caption" color="textSecondary">
            {translate('setup.step', {step: 2})}
          </Text>
        </Header>
      }
      footer={
        <Button
          label={translate('setup.start')}
          isDisabled={isStarting}
          onPress={onStart}
        />
      }>
      <RulesSection />
      <Button
        label={translate('howItWorks.title')}
        icon={BookOpen}
        variant="plain"
        onPress={() => navigation.navigate('HowItWorks')}
      />
    </Screen>
  );
}
