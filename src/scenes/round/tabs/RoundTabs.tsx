import {useIsFocused} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {TabView} from 'react-native-tab-view';

import {ChatTab} from 'scenes/chat';
import {DuelTab} from 'scenes/duel';
import {MomentsTab} from 'scenes/moments';
import {StreamTab} from 'scenes/stream';

import {MatchTab} from '../match/MatchTab';
import {PayoutTab} from '../payout/PayoutTab';
import {PressesTab} from '../presses/PressesTab';
import {ScorecardTab} from '../scorecard/ScorecardTab';
import type {RoundTarget} from '../useRoundViewModel';
import {RoundTabBar} from './RoundTabBar';
import type {TabKey} from './tabKeys';

const TabContent = memo(function TabContentView({
  tab,
  target,
  isActive,
}: {
  tab: TabKey;
  target: RoundTarget;
  isActive: boolean;
}) {
  const {roundId} = target;
  switch (tab) {
    case 'scorecard':
      return <ScorecardTab target={target} />;
    case 'presses':
      return <PressesTab />;
    case 'match':
      return <MatchTab />;
    case 'payout':
      return <PayoutTab />;
    case 'chat':
      return <ChatTab roundId={roundId} isActive={isActive} />;
    case 'moments':
      return <MomentsTab roundId={roundId} isActive={isActive} />;
    case 'stream':
      return <StreamTab roundId={roundId} isActive={isActive} />;
    case 'duel':
      return <DuelTab roundId={roundId} />;
  }
});

type Props = {
  target: RoundTarget;
  tabKeys: readonly TabKey[];
  selectedTab: TabKey;
  isLive: boolean;
  onSelectTab: (tab: TabKey) => void;
};

/** The swipeable tabs. Each mounts when it is first shown. */
export const RoundTabs = memo(function RoundTabsView({
  target,
  tabKeys,
  selectedTab,
  isLive,
  onSelectTab,
}: Props) {
  const {width} = useWindowDimensions();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const routes = useMemo(() => tabKeys.map(key => ({key})), [tabKeys]);
  return (
    <TabView
      lazy
      animationEnabled={!isMotionReduced}
      initialLayout={{width}}
      navigationState={{index: tabKeys.indexOf(selectedTab), routes}}
      onIndexChange={index => onSelectTab(tabKeys[index] ?? 'scorecard')}
      renderTabBar={({position, jumpTo}) => (
        <RoundTabBar
          roundId={target.roundId}
          tabKeys={tabKeys}
          selectedTab={selectedTab}
          isLive={isLive}
          position={position}
          jumpTo={jumpTo}
        />
      )}
      renderScene={({route}) => (
        <TabContent
          tab={route.key}
          target={target}
          isActive={isFocused && route.key === selectedTab}
        />
      )}
    />
  );
});
