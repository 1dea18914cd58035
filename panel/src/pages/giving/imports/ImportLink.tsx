import { Button } from '@mantine/core';
import { Upload } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useOrganisationPath } from '../../../session/useOrganisation';
import type { ImportKind } from './importKinds';

export function ImportLink({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation('imports');
  const getPath = useOrganisationPath();

  return (
    <Button
      component={Link}
      to={getPath(`${kind}/import`)}
      leftSection={<Upload />}
    >
      {t(`${kind}.title`)}
    </Button>
  );
}
