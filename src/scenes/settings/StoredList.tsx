import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';

import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {Icon} from 'components/Icon';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {translate} from 'i18n';

type Item = {key: string; name: string; detail?: string};

type Props = {
  listName: 'courses' | 'players' | 'blocked';
  icon: LucideIcon;
  items: Item[];
  onRemove: (key: string) => void;
};

/** A row that opens a sheet in which items can be removed, after a question. */
export function StoredList({listName, icon, items, onRemove}: Props) {
  const [isOpen, setOpen] = useState(false);
  const [itemToRemove, setItemToRemove] = useState<Item>();
  const title = translate(`settings.lists.${listName}.title`);
  const action = translate(`settings.lists.${listName}.action`);

  function confirmRemoval(item: Item) {
    onRemove(item.key);
    setItemToRemove(undefined);
  }

  return (
    <>
      <ListRow
        title={title}
        leading={<IconTile icon={icon} tone="neutral" />}
        onPress={() => setOpen(true)}>
        <Text variant="label" color="textSecondary">
          {items.length}
        </Text>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </ListRow>
      <Sheet
        isOpen={isOpen && !itemToRemove}
        title={title}
        onClose={() => setOpen(false)}>
        {items.length === 0 && (
          <EmptyState
            icon={icon}
            title={translate('settings.lists.emptyTitle')}
            message={translate(`settings.lists.${listName}.empty`)}
          />
        )}
        {items.map(item => (
          <ListRow key={item.key} title={item.name} subtitle={item.detail}>
            <Button
              label={action}
              aria-label={`${action} ${item.name}`}
              variant="secondary"
              isCompact
              onPress={() => setItemToRemove(item)}
            />
          </ListRow>
        ))}
      </Sheet>
      {itemToRemove && (
        <ConfirmSheet
          isOpen
          title={translate('settings.lists.question', {
            action,
            name: itemToRemove.name,
          })}
          message={translate(`settings.lists.${listName}.consequence`)}
          confirmLabel={action}
          onConfirm={() => confirmRemoval(itemToRemove)}
          onCancel={() => setItemToRemove(undefined)}
        />
      )}
    </>
  );
}
