import { Button, Group, Text } from '@mantine/core';
import { Link2, Upload } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemActions } from './ItemActions';
import { ItemDialog } from './ItemDialog';
import type { ItemFormTarget } from './useItemForm';
import { ItemTable } from './ItemTable';

export function DocumentsView() {
  const { t } = useTranslation('library');
  const [target, setTarget] = useState<ItemFormTarget>();

  return (
    <>
      <Group gap="xs">
        <Text c="neutral" flex="1 1 16rem">
          {t('items.introduction')}
        </Text>
        <Button
          variant="default"
          leftSection={<Link2 />}
          onClick={() => setTarget({ type: 'link' })}
        >
          {t('form.add.link')}
        </Button>
        <Button
          leftSection={<Upload />}
          onClick={() => setTarget({ type: 'file' })}
        >
          {t('form.add.file')}
        </Button>
      </Group>
      <ItemTable
        renderActions={item => (
          <ItemActions
            item={item}
            onEdit={() => setTarget({ type: item.url ? 'link' : 'file', item })}
          />
        )}
      />
      {target && (
        <ItemDialog target={target} onClose={() => setTarget(undefined)} />
      )}
    </>
  );
}
