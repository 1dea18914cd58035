import { useTranslation } from 'react-i18next';
import { CellInput } from './CellInput';
import { RowList } from './RowList';

export function ObjectiveFields() {
  const { t } = useTranslation('proposals');

  return (
    <RowList
      name="objectives"
      emptyRow={{ description: '', indicator: '', target: '' }}
      renderFields={(row, updateRow) => (
        <>
          <CellInput
            label={t('rows.objectives.description')}
            flexBasis="100%"
            value={row.description}
            onChange={description => updateRow({ description })}
          />
          <CellInput
            label={t('rows.objectives.indicator')}
            flexBasis="20rem"
            value={row.indicator}
            onChange={indicator => updateRow({ indicator })}
          />
          <CellInput
            label={t('rows.objectives.target')}
            value={row.target}
            onChange={target => updateRow({ target })}
          />
        </>
      )}
    />
  );
}
