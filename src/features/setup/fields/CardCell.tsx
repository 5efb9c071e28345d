import {useState, type Ref} from 'react';
import {TextInput, View} from 'react-native';

import {translate} from 'i18n';
import {MAX_FONT_SCALE, useTheme} from 'theme';

import {isCellComplete, isPastedRow, type CardRow} from '../cardEntry';
import {useCardStyles} from './cardStyles';

type Props = {
  row: CardRow;
  holeNumber: number;
  value: string;
  isInvalid: boolean;
  onChange: (text: string) => void;
  onPasteRow: (text: string) => void;
  /** Moves the focus by `offset` cells. */
  onMove: (offset: 1 | -1) => void;
  ref: Ref<TextInput>;
};

/**
 * While focused, the cell shows its value as a placeholder, so the first digit
 * replaces it and leaving without typing keeps it.
 */
export function CardCell({
  row,
  holeNumber,
  value,
  isInvalid,
  onChange,
  onPasteRow,
  onMove,
  ref,
}: Props) {
  const styles = useCardStyles();
  const {name: themeName, colors} = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(text: string) {
    if (isPastedRow(row, text)) {
      onPasteRow(text);
      return;
    }
    const digits = text.replace(/\D/g, '');
    if (digits !== '' || typedText) {
      setTypedText(digits);
      onChange(digits);
    }
    if (isCellComplete(row, text)) {
      onMove(1);
    }
  }

  const isOneDigit = (typedText || value).length < 2;
  return (
    <View style={styles.fill}>
      <TextInput
        ref={ref}
        aria-label={translate(`setup.card.cell.${row}`, {number: holeNumber})}
        aria-invalid={isInvalid}
        value={typedText ?? value}
        placeholder={value}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.gold}
        keyboardType="number-pad"
        keyboardAppearance={themeName === 'dark' ? 'dark' : 'light'}
        returnKeyType="next"
        submitBehavior="submit"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setTypedText('')}
        onBlur={() => setTypedText(null)}
        onChangeText={changeText}
        onSubmitEditing={() => onMove(1)}
        onKeyPress={({nativeEvent}) => {
          if (nativeEvent.key === 'Backspace' && typedText === '') {
            onMove(-1);
          }
        }}
        style={[
          styles.input,
          isOneDigit && styles.oneDigitInput,
          isInvalid && styles.invalidInput,
          typedText !== null && styles.focusedInput,
        ]}
      />
    </View>
  );
}
