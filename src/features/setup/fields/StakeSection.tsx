import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useController} from 'react-hook-form';

import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {StakeField} from 'components/StakeField';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {toTextFieldProps} from 'utils/forms';

import {getCurrencyName, listCurrencies} from '../currencies';
import {useRoundFormContext} from '../roundForm';
import {useStyles} from './styles';

export function StakeSection() {
  const styles = useStyles();
  const {control} = useRoundFormContext();
  const stake = useController({control, name: 'stake'});
  const {field: currency} = useController({control, name: 'currency'});
  const [isPicking, setPicking] = useState(false);

  function selectCurrency(code: string) {
    currency.onChange(code);
    setPicking(false);
  }

  return (
    <Card title={translate('setup.stake.title')}>
      <StakeField
        {...toTextFieldProps(stake)}
        suffix={
          <Touchable
            aria-label={translate('setup.stake.currencyLabel', {
              code: currency.value,
            })}
            onPress={() => setPicking(true)}
            style={styles.picker}>
            <Text variant="strong">{currency.value}</Text>
            <Icon icon={ChevronDown} size={18} color="textSecondary" />
          </Touchable>
        }
      />
      <Sheet
        isOpen={isPicking}
        title={translate('setup.stake.currency')}
        onClose={() => setPicking(false)}>
        {listCurrencies(currency.value).map(code => {
          const isSelected = code === currency.value;
          return (
            <ListRow
              key={code}
              title={getCurrencyName(code)}
              titleColor={isSelected ? 'gold' : 'text'}
              onPress={() => selectCurrency(code)}>
              {isSelected && <Icon icon={Check} color="gold" />}
              <Text variant="label" color="textSecondary">
                {code}
              </Text>
            </ListRow>
          );
        })}
      </Sheet>
    </Card>
  );
}
