import {View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';

import {
  CARD_ROWS,
  getCellText,
  hasCellProblem,
  NINES,
  type CardProblem,
  type CardText,
} from '../card';
import {useCardStyles} from './cardStyles';

type Props = {card: CardText; problems: CardProblem[]; onPress: () => void};

/** The card as it is printed, one nine above the other. Tapping it opens the editor. */
export function CardPreview({card, problems, onPress}: Props) {
  const styles = useCardStyles();
  return (
    // The Edit button beside it is the control that screen readers get.
    <Touchable aria-hidden tabIndex={-1} onPress={onPress} style={styles.table}>
      {NINES.map(({segment, holeNumbers}) => (
        <View key={segment}>
          <View style={[styles.tableRow, styles.tableHeader]}>
            <Text variant="micro" style={styles.rowLabel}>
              {translate('setup.card.hole')}
            </Text>
            {holeNumbers.map(number => (
              <Text
                key={number}
                variant="caption"
                align="center"
                style={styles.fill}>
                {number}
              </Text>
            ))}
          </View>
          {CARD_ROWS.map(row => (
            <View key={row} style={styles.tableRow}>
              <Text
                variant="micro"
                color="textSecondary"
                style={styles.rowLabel}>
                {translate(`setup.card.${row}`)}
              </Text>
              {holeNumbers.map(number => {
                const isInvalid = hasCellProblem(problems, row, number);
                return (
                  <Text
                    key={number}
                    variant="caption"
                    color={isInvalid ? 'accentText' : 'textSecondary'}
                    align="center"
                    numberOfLines={1}
                    style={[styles.fill, isInvalid && styles.invalidValue]}>
                    {getCellText(card, row, number) || '–'}
                  </Text>
                );
              })}
            </View>
          ))}
        </View>
      ))}
    </Touchable>
  );
}
