import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import {useEffect, useRef} from 'react';
import {Keyboard, type ScrollView} from 'react-native';

import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {DiscardClipSheet, MAX_CAPTION_LENGTH} from 'features/moments';
import {translate} from 'i18n';
import type {RecordedClip} from 'services/camera';

import {ClipEditor} from './ClipEditor';
import {HolePicker} from './HolePicker';
import {useReviewViewModel} from './useReviewViewModel';

type Props = {roundId: string; clip: RecordedClip; onRetake: () => void};

export function ReviewStep({roundId, clip, onRetake}: Props) {
  const viewModel = useReviewViewModel(roundId, clip);
  const scrollRef = useRef<ScrollView>(null);

  // The caption is the last field, so the end of the content keeps it above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  const isCaptionTooLong = viewModel.remainingCharacterCount < 0;

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <Header title={translate('moments.review.title')}>
          <Button
            isCompact
            variant="secondary"
            icon={RotateCcw}
            label={translate('moments.review.retake')}
            isDisabled={viewModel.isPosting}
            onPress={() => viewModel.requestDiscard(onRetake)}
          />
        </Header>
      }
      footer={
        <Button
          icon={Send}
          label={translate('moments.review.post')}
          isLoading={viewModel.isPosting}
          isDisabled={isCaptionTooLong}
          onPress={viewModel.postClip}
        />
      }>
      <ClipEditor
        clip={clip}
        range={viewModel.range}
        onRangeChange={viewModel.setRange}
      />
      <HolePicker value={viewModel.hole} onChange={viewModel.setHole} />
      <TextField
        label={translate('moments.review.caption')}
        placeholder={translate('moments.review.captionPlaceholder')}
        value={viewModel.caption}
        returnKeyType="done"
        error={
          isCaptionTooLong
            ? translate('moments.review.captionTooLong', {
                count: MAX_CAPTION_LENGTH,
              })
            : undefined
        }
        suffix={
          <Text
            variant="caption"
            color={isCaptionTooLong ? 'accentText' : 'textSecondary'}>
            {viewModel.remainingCharacterCount}
          </Text>
        }
        onChangeText={viewModel.setCaption}
      />
      <DiscardClipSheet
        isOpen={viewModel.isConfirmingDiscard}
        onConfirm={viewModel.discardClip}
        onCancel={viewModel.cancelDiscard}
      />
    </Screen>
  );
}
