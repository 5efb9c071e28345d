import {useNavigation} from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect, useState} from 'react';
import {ActivityIndicator, Image, View} from 'react-native';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {getErrorCodeText} from 'data/api/errorText';
import {useAppDispatch} from 'data/redux/hooks';
import {
  momentUploadActions,
  type MomentUpload,
} from 'data/redux/momentUploadsSlice';
import {
  DiscardClipSheet,
  getThumbnailName,
  SUBSCRIPTION_REQUIRED,
  useUploadQueue,
  useUploadStatus,
  type UploadStatus,
} from 'features/moments';
import {translate} from 'i18n';
import {moments as momentStrings} from 'i18n/en/moments';
import {useServices} from 'services';
import {useTheme} from 'theme';

import {ProgressBar} from './ProgressBar';
import {useStyles} from './styles';

function isClipRefusal(
  code: string,
): code is keyof typeof momentStrings.upload.refusals {
  return code in momentStrings.upload.refusals;
}

function formatStatus(status: UploadStatus): string {
  switch (status.kind) {
    case 'uploading':
      return translate('moments.upload.uploading', {
        percent: Math.floor(status.fraction * 100),
      });
    case 'refused':
      return isClipRefusal(status.code)
        ? translate(`moments.upload.refusals.${status.code}`)
        : getErrorCodeText(status.code);
    default:
      return translate(`moments.upload.${status.kind}`);
  }
}

function UploadThumbnail({momentId}: {momentId: string}) {
  const styles = useStyles();
  const {files, crashReporter} = useServices();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    files
      .getDurableFileUri(getThumbnailName(momentId))
      .then(setUri, crashReporter.recordError);
  }, [crashReporter, files, momentId]);

  return uri ? (
    <Image aria-hidden source={{uri}} style={styles.uploadThumbnail} />
  ) : (
    <View style={styles.uploadThumbnail} />
  );
}

/** A clip on this phone that the group cannot see yet. */
export function UploadRow({upload}: {upload: MomentUpload}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const queue = useUploadQueue();
  const status = useUploadStatus(upload);
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const {id, hole, caption} = upload;
  const hasProblem = status.kind === 'failed' || status.kind === 'refused';
  const defaultTitle =
    hole === null
      ? translate('moments.upload.untitled')
      : translate('moments.hole', {hole});

  return (
    <Card isHighlighted={hasProblem} style={styles.upload}>
      <View style={styles.uploadRow}>
        <UploadThumbnail momentId={id} />
        <View style={styles.uploadTexts}>
          <Text variant="label" numberOfLines={1}>
            {caption || defaultTitle}
          </Text>
          <Text
            variant="caption"
            color={hasProblem ? 'accentText' : 'textSecondary'}>
            {formatStatus(status)}
          </Text>
          {status.kind === 'uploading' && (
            <View style={styles.uploadProgress}>
              <ProgressBar
                label={translate('moments.upload.progress')}
                fraction={status.fraction}
              />
            </View>
          )}
        </View>
        {status.kind === 'processing' ? (
          <ActivityIndicator
            aria-hidden
            color={colors.gold}
            style={styles.uploadSpinner}
          />
        ) : (
          <View style={styles.uploadButtons}>
            {hasProblem && (
              <IconButton
                icon={RotateCw}
                variant="circle"
                label={translate('moments.upload.retry')}
                onPress={() => queue.retryUpload(id)}
              />
            )}
            <IconButton
              icon={Trash}
              color="textSecondary"
              label={translate('moments.upload.remove')}
              onPress={() => setConfirmingDiscard(true)}
            />
          </View>
        )}
      </View>
      {upload.refusalCode === SUBSCRIPTION_REQUIRED && (
        <Button
          isCompact
          variant="gold"
          label={translate('moments.upload.subscribe')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <DiscardClipSheet
        isOpen={isConfirmingDiscard}
        onConfirm={() => dispatch(momentUploadActions.uploadRemoved(id))}
        onCancel={() => setConfirmingDiscard(false)}
      />
    </Card>
  );
}
