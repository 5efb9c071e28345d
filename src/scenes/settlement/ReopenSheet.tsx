import {useState} from 'react';

import {Button} from 'components/Button';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Stepper} from 'components/Stepper';
import {Text} from 'components/Text';
import {HOLE_COUNT} from 'domain/nassau';
import {translate} from 'i18n';

type Props = {
  initialHole: number;
  onConfirm: (hole: number) => void;
  onClose: () => void;
};

export function ReopenSheet({initialHole, onConfirm, onClose}: Props) {
  const [hole, setHole] = useState(initialHole);
  return (
    <Sheet
      isOpen
      title={translate('settlement.reopenTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={translate('settlement.confirmReopen', {hole})}
            onPress={() => onConfirm(hole)}
          />
          <Button
            label={translate('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }>
      <Text color="textSecondary">{translate('settlement.reopenMessage')}</Text>
      <ListRow title={translate('settlement.hole')}>
        <Stepper
          label={translate('settlement.hole')}
          value={hole}
          min={1}
          max={HOLE_COUNT}
          onChange={setHole}
        />
      </ListRow>
    </Sheet>
  );
}
