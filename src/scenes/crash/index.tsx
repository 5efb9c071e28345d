import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FallbackProps} from 'react-error-boundary';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';

export function CrashScene({resetErrorBoundary}: FallbackProps) {
  return (
    <Screen
      footer={
        <Button
          label={translate('common.crashAction')}
          onPress={() => resetErrorBoundary()}
        />
      }>
      <EmptyState
        icon={TriangleAlert}
        tone="accent"
        title={translate('common.crashTitle')}
        message={translate('common.crashMessage')}
      />
    </Screen>
  );
}
