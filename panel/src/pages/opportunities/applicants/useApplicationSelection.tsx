import { isolateText } from '@damla/common/bidi';
import { toggleValue } from '@damla/common/toggleValue';
import { Checkbox, Group, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../../components/DataTable';
import { type Application, getAvailableDecisions } from './decisions';

/** A column of checkboxes for those of `applications` that can still be decided. */
export function useApplicationSelection(applications: Application[]) {
  const { t } = useTranslation('applicants');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectable = applications.filter(
    application => getAvailableDecisions(application).length > 0,
  );
  const selectedApplications = selectable.filter(({ id }) =>
    selectedIds.includes(id),
  );
  const hasSelection = selectedApplications.length > 0;
  const isAllSelected =
    hasSelection && selectedApplications.length === selectable.length;

  const selectionColumn: Column<Application> = {
    isCompact: true,
    header: (
      <Group gap="sm">
        <Checkbox
          aria-label={t('selectAll')}

          checked={isAllSelected}
          indeterminate={hasSelection && !isAllSelected}
          onChange={() =>
            setSelectedIds(isAllSelected ? [] : selectable.map(({ id }) => id))
          }
        />
        <Text aria-hidden inherit hiddenFrom="xs">
          {t('selectAll')}
        </Text>
      </Group>
    ),
    renderCell: application =>
      selectable.includes(application) && (
        <Checkbox
          aria-label={t('select', {
            name: isolateText(application.applicant.displayName),
          })}
          checked={selectedIds.includes(application.id)}
          onChange={() =>
            setSelectedIds(toggleValue(selectedIds, application.id))
          }
        />
      ),
  };

  return {
    selectionColumns: selectable.length > 0 ? [selectionColumn] : [],
    selectedApplications,
    clearSelection: () => setSelectedIds([]),
  };
}
