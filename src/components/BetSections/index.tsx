import {memo, useMemo, useState, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';

import {useBottomPadding} from 'components/Screen/useBottomPadding';
import {type Bet, type Segment, SEGMENTS} from 'domain/nassau';
import {formatBetName} from 'features/match';

import {SegmentHeader} from './SegmentHeader';
import {useStyles} from './styles';

type Item =
  | {type: 'header'; key: string; segment: Segment; betCount: number}
  | {type: 'bet'; key: string; bet: Bet}
  | {type: 'footer'; key: string};

function buildItems(
  bets: readonly Bet[],
  collapsedSegments: readonly Segment[],
): Item[] {
  return SEGMENTS.flatMap((segment): Item[] => {
    const segmentBets = bets.filter(bet => bet.segment === segment);
    const visibleBets = segmentBets.filter(
      bet => bet.kind === 'base' || !collapsedSegments.includes(segment),
    );
    return [
      {
        type: 'header',
        key: `${segment}:header`,
        segment,
        betCount: segmentBets.length,
      },
      ...visibleBets.map(bet => ({type: 'bet' as const, key: bet.key, bet})),
      {type: 'footer', key: `${segment}:footer`},
    ];
  });
}

export type BetSectionsFrame = {
  /** Scrolls with the list, above the first segment. */
  header?: ReactElement | null;
  /** Scrolls with the list, below the last segment. */
  footer?: ReactElement | null;
};

type Props = BetSectionsFrame & {
  bets: readonly Bet[];
  renderBet: (bet: Bet) => ReactElement;
};

const BetItem = memo(function BetItemView({
  bet,
  renderBet,
}: {bet: Bet} & Pick<Props, 'renderBet'>) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={formatBetName(bet)} style={styles.cardBody}>
      {renderBet(bet)}
    </View>
  );
});

/** A virtualised list with a card per segment. It scrolls, so it must fill its parent. */
export function BetSections({bets, renderBet, header, footer}: Props) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [collapsedSegments, setCollapsedSegments] = useState<Segment[]>([]);
  const items = useMemo(
    () => buildItems(bets, collapsedSegments),
    [bets, collapsedSegments],
  );

  function toggleSegment(segment: Segment) {
    setCollapsedSegments(segments =>
      segments.includes(segment)
        ? segments.filter(other => other !== segment)
        : [...segments, segment],
    );
  }

  function renderItem({item}: {item: Item}) {
    switch (item.type) {
      case 'header':
        return (
          <SegmentHeader
            segment={item.segment}
            betCount={item.betCount}
            isCollapsed={collapsedSegments.includes(item.segment)}
            onToggle={() => toggleSegment(item.segment)}
          />
        );
      case 'bet':
        return <BetItem bet={item.bet} renderBet={renderBet} />;
      case 'footer':
        return <View style={[styles.cardBody, styles.cardBottom]} />;
    }
  }

  return (
    <FlatList
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      initialNumToRender={12}
      maxToRenderPerBatch={2}
      windowSize={5}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.listHeader}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.listFooter}
      contentContainerStyle={[styles.content, {paddingBottom}]}
    />
  );
}
