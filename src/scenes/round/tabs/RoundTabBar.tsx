import type {SceneRendererProps} from 'react-native-tab-view';

import {LiveBadge} from 'components/LiveBadge';
import {selectUnreadCount} from 'data/redux/chat';
import {useAppSelector} from 'data/redux/hooks';
import {useNewMomentCount} from 'features/moments';
import {translate} from 'i18n';

import {CountBadge, TabBar, type TabBarItem} from './TabBar';
import type {TabKey} from './tabKeys';

type Props = Pick<SceneRendererProps, 'position' | 'jumpTo'> & {
  roundId: string;
  tabKeys: readonly TabKey[];
  selectedTab: TabKey;
  isLive: boolean;
};

/** Reads the unread counts itself, so that a chat message redraws only this bar. */
export function RoundTabBar({
  roundId,
  tabKeys,
  selectedTab,
  isLive,
  ...pager
}: Props) {
  const counts: Partial<Record<TabKey, number>> = {
    chat: useAppSelector(state => selectUnreadCount(state, roundId)),
    moments: useNewMomentCount(roundId, selectedTab === 'moments'),
  };

  function getItem(key: TabKey): TabBarItem {
    const title = translate(`round.tabs.${key}`);
    const count = counts[key];
    if (count) {
      const label = translate('round.tabs.unread', {tab: title, count});
      return {key, title, label, badge: <CountBadge count={count} />};
    }
    if (key === 'stream' && isLive) {
      const label = translate('round.tabs.onAir', {tab: title});
      return {key, title, label, badge: <LiveBadge />};
    }
    return {key, title};
  }

  return (
    <TabBar
      {...pager}
      items={tabKeys.map(getItem)}
      selectedIndex={tabKeys.indexOf(selectedTab)}
    />
  );
}
