import {useCallback, useEffect, useRef, type ReactNode} from 'react';
import {
  Animated,
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {SceneRendererProps} from 'react-native-tab-view';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';

import {useStyles} from './styles';

const MAX_BADGE_COUNT = 99;

export type TabBarItem = {
  key: string;
  title: string;
  /** Replaces `title` for screen readers, to include what the badge says. */
  label?: string;
  badge?: ReactNode;
};

type Props = Pick<SceneRendererProps, 'position' | 'jumpTo'> & {
  items: readonly TabBarItem[];
  selectedIndex: number;
};

/** A scrolling row of tabs that keeps the selected one in view. */
export function TabBar({items, selectedIndex, position, jumpTo}: Props) {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const layouts = useRef<LayoutRectangle[]>([]);

  const centerSelectedTab = useCallback(
    (animated: boolean) => {
      const layout = layouts.current[selectedIndex];
      if (layout) {
        const x = Math.max(0, layout.x + (layout.width - width) / 2);
        scrollView.current?.scrollTo({x, animated});
      }
    },
    [selectedIndex, width],
  );

  useEffect(
    () => centerSelectedTab(!isMotionReduced),
    [centerSelectedTab, isMotionReduced],
  );

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollView}
        role="tablist"
        aria-label={translate('round.tabs.label')}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}>
        {items.map(({key, title, label = title, badge}, index) => (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={index === selectedIndex}
            onPress={() => jumpTo(key)}
            onLayout={event => {
              layouts.current[index] = event.nativeEvent.layout;
              if (index === selectedIndex) {
                centerSelectedTab(false);
              }
            }}
            style={styles.tab}>
            <Text
              variant="label"
              color={index === selectedIndex ? 'text' : 'textSecondary'}>
              {title}
            </Text>
            {badge}
            <Animated.View
              style={[
                styles.indicator,
                {
                  opacity: position.interpolate({
                    inputRange: [index - 1, index, index + 1],
                    outputRange: [0, 1, 0],
                    extrapolate: 'clamp',
                  }),
                },
              ]}
            />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

export function CountBadge({count}: {count: number}) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="micro" color="onFill">
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}
