import {View} from 'react-native';

import {Scoreboard} from 'components/Scoreboard';
import {Screen} from 'components/Screen';
import {useStableCallback} from 'utils/useStableCallback';

import {FinishProvider} from './finish/FinishProvider';
import {RoundHeader} from './RoundHeader';
import {RoundBanners} from './status/RoundBanners';
import {useStyles} from './styles';
import {RoundTabs} from './tabs/RoundTabs';
import {useDensity} from './useDensity';
import {type RoundTarget, useRoundViewModel} from './useRoundViewModel';

type Props = {target: RoundTarget; isViewerMode?: boolean};

export function RoundScreen({target, isViewerMode = false}: Props) {
  const styles = useStyles();
  const isCompact = useDensity() === 'compact';
  const viewModel = useRoundViewModel(target, isViewerMode);
  const {round, scoreboardMatch} = viewModel;
  const selectTab = useStableCallback(viewModel.selectTab);
  return (
    <FinishProvider>
      <Screen
        isScrollable={false}
        header={
          <RoundHeader
            roundId={round.id}
            title={round.courseName}
            subtitle={viewModel.terms}
            code={round.code}
          />
        }>
        <View style={styles.top}>
          {viewModel.isScoreboardVisible && (
            <Scoreboard match={scoreboardMatch} isCompact={isCompact} />
          )}
          <RoundBanners roundId={round.id} />
        </View>
        <RoundTabs
          target={target}
          tabKeys={viewModel.tabKeys}
          selectedTab={viewModel.selectedTab}
          isLive={viewModel.isLive}
          onSelectTab={selectTab}
        />
      </Screen>
    </FinishProvider>
  );
}
