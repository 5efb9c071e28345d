import Eye from 'lucide-react-native/icons/eye';

import {OverlayPill} from 'components/OverlayPill';
import {translate} from 'i18n';

export function ViewerCount({count}: {count: number}) {
  return (
    <OverlayPill
      icon={Eye}
      label={String(count)}
      spokenLabel={translate('live.viewers', {count})}
    />
  );
}
