import { ActionIcon, Button, Group, Stack } from '@mantine/core';
import { Plus, Trash2, Undo2 } from 'lucide-react';
import { type ReactNode, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { ProposalContent } from '../../../../api/generated';
import { GuardedButton } from '../../../../components/GuardedButton';
import { useDraft } from '../draft/useDraft';
import classes from '../editor/editor.module.css';

const MAX_ROW_COUNT = 50;

type ListName = 'objectives' | 'activities' | 'risks' | 'costs' | 'coFunding';
type RowOf<Name extends ListName> = ProposalContent[Name][number];

interface RowListProps<Name extends ListName> {
  name: Name;
  emptyRow: Omit<RowOf<Name>, 'id'>;
  renderFields: (
    row: RowOf<Name>,
    updateRow: (changes: Partial<RowOf<Name>>) => void,
  ) => ReactNode;
}

export function RowList<Name extends ListName>({
  name,
  emptyRow,
  renderFields,
}: RowListProps<Name>) {
  const { t } = useTranslation('proposals');
  const { content, updateContent } = useDraft();
  const [removal, setRemoval] = useState<{ row: RowOf<Name>; index: number }>();
  const lastRowRef = useRef<HTMLDivElement>(null);
  const addButtonRef = useRef<HTMLButtonElement>(null);
  const listName: ListName = name;
  const rows: RowOf<Name>[] = content[name];
  const hasCapacity = rows.length < MAX_ROW_COUNT;

  function spliceRows(
    index: number,
    deleteCount: number,
    ...newRows: object[]
  ): void {
    updateContent({
      [name]: [
        ...rows.slice(0, index),
        ...newRows,
        ...rows.slice(index + deleteCount),
      ],
    });
  }

  function addRow(): void {
    flushSync(() =>
      spliceRows(rows.length, 0, { id: createUuid(), ...emptyRow }),
    );
    lastRowRef.current?.querySelector('textarea')?.focus();
  }

  function removeRow(index: number): void {
    setRemoval({ row: rows[index], index });
    spliceRows(index, 1);
    // The focused button unmounts with its row.
    addButtonRef.current?.focus({ preventScroll: true });
  }

  return (
    <Stack gap="xs">
      {rows.map((row, index) => {
        const rowName = `${t(`rows.${listName}.description`)} ${index + 1}`;
        return (
          <div
            key={row.id}
            ref={index === rows.length - 1 ? lastRowRef : undefined}
            role="group"
            aria-label={rowName}
            className={classes.row}
          >
            <Group flex={1} gap="xs" align="flex-start">
              {renderFields(row, changes =>
                spliceRows(index, 1, { ...row, ...changes }),
              )}
            </Group>
            <ActionIcon
              mt={26}
              aria-label={t('rows.remove', { name: rowName })}
              onClick={() => removeRow(index)}
            >
              <Trash2 />
            </ActionIcon>
          </div>
        );
      })}
      <Group gap="xs">
        <GuardedButton
          ref={addButtonRef}
          variant="default"
          leftSection={<Plus />}
          disabledReason={!hasCapacity && t('rows.limitReached')}
          onClick={addRow}
        >
          {t(`rows.${listName}.add`)}
        </GuardedButton>
        {removal &&
          hasCapacity &&
          !rows.some(({ id }) => id === removal.row.id) && (
            <Button
              variant="subtle"
              leftSection={<Undo2 />}
              onClick={() => spliceRows(removal.index, 0, removal.row)}
            >
              {t('rows.restore')}
            </Button>
          )}
      </Group>
    </Stack>
  );
}
