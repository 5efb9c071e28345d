import Clipboard from '@react-native-clipboard/clipboard';
import {useEffect, useRef, useState} from 'react';
import {Keyboard, View, type TextInput} from 'react-native';

import {Button} from 'components/Button';
import {FieldError} from 'components/FieldError';
import {Text} from 'components/Text';
import {HOLE_COUNT} from 'domain/nassau';
import {translate} from 'i18n';

import {
  CARD_ROWS,
  getCellText,
  hasCellProblem,
  NINES,
  replaceCells,
  sumPars,
  type CardProblem,
  type CardText,
} from '../card';
import {parsePastedRow, type CardRow} from '../cardEntry';
import {CardCell} from './CardCell';
import {useCardStyles} from './cardStyles';

export type CellPosition = {row: CardRow; holeNumber: number};

type Props = {
  card: CardText;
  problems: CardProblem[];
  /** Each new object moves the focus to that cell. */
  requestedFocus: CellPosition | null;
  onChange: (card: CardText) => void;
};

/** The focus runs through all pars, then through all stroke indexes. */
function getFocusIndex({row, holeNumber}: CellPosition): number {
  return CARD_ROWS.indexOf(row) * HOLE_COUNT + holeNumber - 1;
}

/** The front and back nine side by side, with a full-size field for every value. */
export function CardEditor({card, problems, requestedFocus, onChange}: Props) {
  const styles = useCardStyles();
  const inputs = useRef<(TextInput | null)[]>([]);
  const [pasteError, setPasteError] = useState<string>();

  useEffect(() => {
    if (requestedFocus) {
      inputs.current[getFocusIndex(requestedFocus)]?.focus();
    }
  }, [requestedFocus]);

  function moveFocus(position: CellPosition, offset: number) {
    const input = inputs.current[getFocusIndex(position) + offset];
    if (input) {
      input.focus();
    } else {
      Keyboard.dismiss();
    }
  }

  function changeCells(row: CardRow, startIndex: number, texts: string[]) {
    setPasteError(undefined);
    onChange(replaceCells(card, row, startIndex, texts));
  }

  function pasteRow({row, holeNumber}: CellPosition, text: string) {
    Keyboard.dismiss();
    const pastedRow = parsePastedRow(row, text, holeNumber - 1);
    if ('error' in pastedRow) {
      const {error, valueCount: count} = pastedRow;
      setPasteError(translate(`setup.card.pasteErrors.${error}`, {count}));
    } else {
      changeCells(row, pastedRow.startIndex, pastedRow.values.map(String));
    }
  }

  function renderCell(position: CellPosition) {
    const {row, holeNumber} = position;
    return (
      <CardCell
        {...position}
        key={row}
        ref={input => {
          inputs.current[getFocusIndex(position)] = input;
        }}
        value={getCellText(card, row, holeNumber)}
        isInvalid={hasCellProblem(problems, row, holeNumber)}
        onChange={text => changeCells(row, holeNumber - 1, [text])}
        onPasteRow={text => pasteRow(position, text)}
        onMove={offset => moveFocus(position, offset)}
      />
    );
  }

  return (
    <>
      <Text variant="caption" color="textSecondary">
        {translate('setup.card.hint')}
      </Text>
      <View style={styles.pasteButtons}>
        {CARD_ROWS.map(row => (
          <Button
            key={row}
            label={translate(`setup.card.paste.${row}`)}
            variant="secondary"
            isCompact
            onPress={async () =>
              pasteRow({row, holeNumber: 1}, await Clipboard.getString())
            }
            style={styles.fill}
          />
        ))}
      </View>
      <FieldError message={pasteError} />
      <View style={styles.nineColumns}>
        {NINES.map(({segment, holeNumbers}) => (
          <View key={segment} style={styles.nineColumn}>
            <CaptionRow
              texts={CARD_ROWS.map(row => translate(`setup.card.${row}`))}
            />
            {holeNumbers.map(holeNumber => (
              <View key={holeNumber} style={styles.holeRow}>
                <Text
                  aria-hidden
                  align="right"
                  color="textSecondary"
                  variant="label"
                  style={styles.holeNumber}>
                  {holeNumber}
                </Text>
                {CARD_ROWS.map(row => renderCell({row, holeNumber}))}
              </View>
            ))}
            <CaptionRow
              texts={[
                `${translate(`match.card.totals.${segment}`)} ${sumPars(card, holeNumbers)}`,
                '',
              ]}
            />
          </View>
        ))}
      </View>
    </>
  );
}

/** One caption above or below each column of fields. */
function CaptionRow({texts}: {texts: string[]}) {
  const styles = useCardStyles();
  return (
    <View style={styles.holeRow}>
      <View style={styles.holeNumber} />
      {texts.map((text, index) => (
        <Text
          key={index}
          variant="micro"
          color="textSecondary"
          align="center"
          style={styles.fill}>
          {text}
        </Text>
      ))}
    </View>
  );
}
