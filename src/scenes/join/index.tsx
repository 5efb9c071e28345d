import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {CodeField} from 'components/CodeField';
import {Glow} from 'components/Gradient';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/routes';

import {PlayerChoiceSheet} from './PlayerChoiceSheet';
import {useStyles} from './styles';
import {useJoinViewModel} from './useJoinViewModel';

export function JoinScene({route}: SceneProps<'Join'>) {
  const styles = useStyles();
  const initialCode = route.params?.code;
  const viewModel = useJoinViewModel(initialCode);
  const {candidate, lookupError, submitForm} = viewModel;
  return (
    <Screen
      header={<Header title={translate('join.title')} />}
      footer={
        <>
          {lookupError !== undefined && (
            <Banner icon={CircleAlert} tone="accent" message={lookupError} />
          )}
          <Button
            label={translate('join.submit')}
            isLoading={viewModel.isLookingUp}
            onPress={submitForm}
          />
        </>
      }>
      <Card isHighlighted style={styles.card}>
        <Glow />
        <View>
          <Text role="heading" variant="display">
            {translate('join.headline')}
          </Text>
          <Text color="textSecondary">{translate('join.intro')}</Text>
        </View>
        <CodeField
          {...viewModel.codeField}
          autoFocus={initialCode === undefined}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={viewModel.focusName}
        />
        <TextField
          {...viewModel.nameField}
          label={translate('join.name')}
          hint={translate('join.nameHint')}
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Card>
      {candidate && (
        <PlayerChoiceSheet
          candidate={candidate}
          isJoining={viewModel.isJoining}
          error={viewModel.joinError}
          onConfirm={playerId =>
            viewModel.confirmChoice({...candidate, playerId})
          }
          onClose={viewModel.cancelChoice}
        />
      )}
    </Screen>
  );
}
