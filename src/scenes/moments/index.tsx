import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Video from 'lucide-react-native/icons/video';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {ActivityIndicator, FlatList, View} from 'react-native';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {LoadingState} from 'components/LoadingState';
import {useBottomPadding} from 'components/Screen/useBottomPadding';
import {translate} from 'i18n';
import {useTheme} from 'theme';

import {MomentActions} from './MomentActions';
import {MomentPlayer} from './MomentPlayer';
import {MomentTile} from './MomentTile';
import {useStyles} from './styles';
import {UploadRow} from './UploadRow';
import {useMomentsViewModel} from './useMomentsViewModel';

type Props = {roundId: string; isActive: boolean};

export function MomentsTab({roundId, isActive}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const paddingBottom = useBottomPadding();
  const viewModel = useMomentsViewModel(roundId);
  const {uploads, canRecord, playingMoment, selectedMoment} = viewModel;

  function renderPlaceholder() {
    if (uploads.length > 0) {
      return null;
    }
    if (viewModel.isLoading) {
      return <LoadingState />;
    }
    if (viewModel.hasLoadFailed) {
      return (
        <EmptyState
          icon={WifiOff}
          title={translate('moments.loadFailed.title')}
          message={translate('moments.loadFailed.message')}>
          <Button
            variant="secondary"
            label={translate('common.retry')}
            onPress={viewModel.reload}
          />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon={Clapperboard}
        title={translate('moments.empty.title')}
        message={translate(
          canRecord ? 'moments.empty.player' : 'moments.empty.viewer',
        )}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <FlatList
        tabIndex={0}
        data={viewModel.moments}
        numColumns={2}
        keyExtractor={moment => moment.id}
        renderItem={({item}) => (
          <MomentTile
            moment={item}
            onPlay={viewModel.setPlayingId}
            onShowActions={viewModel.setSelectedId}
          />
        )}
        ListHeaderComponent={
          <>
            {uploads.map(upload => (
              <UploadRow key={upload.id} upload={upload} />
            ))}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          viewModel.isLoadingMore ? (
            <ActivityIndicator
              aria-label={translate('common.loading')}
              color={colors.gold}
              style={styles.pageSpinner}
            />
          ) : null
        }
        onEndReached={viewModel.loadMore}
        contentContainerStyle={[styles.list, !canRecord && {paddingBottom}]}
      />
      {canRecord && (
        <View style={[styles.footer, {paddingBottom}]}>
          <Button
            icon={Video}
            label={translate('moments.record')}
            onPress={viewModel.openRecorder}
          />
        </View>
      )}
      {/* A modal would otherwise cover the scene that a link opens. */}
      {isActive && playingMoment && (
        <MomentPlayer
          moment={playingMoment}
          onClose={() => viewModel.setPlayingId(null)}
        />
      )}
      {selectedMoment && (
        <MomentActions
          moment={selectedMoment}
          onClose={() => viewModel.setSelectedId(null)}
        />
      )}
    </View>
  );
}
