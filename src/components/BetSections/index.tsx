import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {useBottomPadding} from 'components/Screen/useBottomPadding';
import {type Bet, type Segment, SEGMENTS} from 'domain/nassau';
import {formatBetName} from 'features/match';

import {AfterCommit} from './AfterCommit';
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

const getItemKey = (item: Item) => item.key;
const getItemType = (item: Item) => item.type;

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

/** A recycling list with a card per segment. It scrolls, so it must fill its parent. */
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
        return (
          <View
            role="group"
            aria-label={formatBetName(item.bet)}
            style={styles.cardBody}>
            {renderBet(item.bet)}
          </View>
        );
      case 'footer':
        return <View style={[styles.cardBody, styles.cardBottom]} />;
    }
  }

  return (
    <AfterCommit>
      <FlashList
        tabIndex={0}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        // A header that grows, as with a new banner, must stay in view.
        maintainVisibleContentPosition={{disabled: Boolean(header)}}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.listFooter}
        contentContainerStyle={[styles.content, {paddingBottom}]}
      />
    </AfterCommit>
  );
}
