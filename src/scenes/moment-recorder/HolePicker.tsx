import {useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {HOLE_NUMBERS} from 'domain/nassau';
import {translate} from 'i18n';
import {MIN_TARGET_SIZE, spacing} from 'theme';

import {useStyles} from './styles';

const CHIP_PITCH = MIN_TARGET_SIZE + spacing.sm;
const CHIPS_BEFORE_SELECTION = 2;

type Props = {value: number | null; onChange: (hole: number | null) => void};

export function HolePicker({value, onChange}: Props) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [initialOffset] = useState(
    Math.max(0, (value ?? 1) - 1 - CHIPS_BEFORE_SELECTION) * CHIP_PITCH,
  );

  function renderChip(hole: number | null) {
    const isSelected = hole === value;
    const label =
      hole === null
        ? translate('moments.review.noHole')
        : translate('moments.hole', {hole});
    return (
      <Touchable
        key={label}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onChange(hole)}
        style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="label" color={isSelected ? 'onFill' : 'text'}>
          {hole ?? label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.section}>
      <Text aria-hidden variant="caption" color="textSecondary">
        {translate('moments.review.hole')}
      </Text>
      <View
        role="radiogroup"
        aria-label={translate('moments.review.hole')}
        style={styles.chipRow}>
        {renderChip(null)}
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={() =>
            scrollRef.current?.scrollTo({x: initialOffset, animated: false})
          }
          contentContainerStyle={styles.chipRow}>
          {HOLE_NUMBERS.map(renderChip)}
        </ScrollView>
      </View>
    </View>
  );
}
