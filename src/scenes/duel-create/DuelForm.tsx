import Swords from 'lucide-react-native/icons/swords';

import {AutoPressFields} from 'components/AutoPressFields';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {FieldError} from 'components/FieldError';
import {Header} from 'components/Header';
import {RadioGroup, RadioOption} from 'components/RadioOption';
import {Screen} from 'components/Screen';
import {StakeField} from 'components/StakeField';
import {Text} from 'components/Text';
import type {Round} from 'data/redux/rounds';
import {
  ConnectionNotice,
  type Lineup,
  PairPicker,
  RoundPicker,
} from 'features/duels';
import {translate} from 'i18n';

import {useStyles} from './styles';
import {useDuelCreateViewModel} from './useDuelCreateViewModel';

export function DuelForm({round, lineup}: {round: Round; lineup: Lineup}) {
  const styles = useStyles();
  const viewModel = useDuelCreateViewModel(round, lineup);
  const formatTitle = translate('duels.form.format');
  return (
    <Screen
      header={<Header title={translate('duels.create')} />}
      footer={
        <>
          <ConnectionNotice lineup={lineup} />
          <FieldError message={viewModel.error} />
          <Button
            label={translate('duels.create')}
            icon={Swords}
            isLoading={viewModel.isSubmitting}
            isDisabled={!viewModel.canSubmit}
            onPress={viewModel.submitForm}
          />
        </>
      }>
      <RoundPicker lineup={lineup} />
      <Card title={formatTitle}>
        <RadioGroup label={formatTitle}>
          {viewModel.formatOptions.map(({value, obstacle}) => (
            <RadioOption
              key={value}
              title={translate(`duels.formats.${value}.name`)}
              subtitle={obstacle ?? translate(`duels.formats.${value}.hint`)}
              isSelected={value === viewModel.format}
              isDisabled={obstacle !== null}
              onPress={() => viewModel.selectFormat(value)}
            />
          ))}
        </RadioGroup>
      </Card>
      <PairPicker lineup={lineup} sideSize={viewModel.sideSize} />
      <Card title={translate('duels.form.stake')}>
        <StakeField
          {...viewModel.stakeField}
          hint={viewModel.stakeHint}
          suffix={
            <Text
              variant="strong"
              color="textSecondary"
              style={styles.currency}>
              {round.currency}
            </Text>
          }
        />
      </Card>
      <AutoPressFields
        value={viewModel.pressRules}
        onChange={viewModel.setPressRules}
        terms={viewModel.pressTerms}
      />
    </Screen>
  );
}
