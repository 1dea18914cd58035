import { NativeSelect } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { RiskLevel } from '../../../../api/generated';
import { CellInput } from './CellInput';
import { RowList } from './RowList';

export function RiskFields() {
  const { t } = useTranslation('proposals');
  const levelOptions = Object.values(RiskLevel).map(value => ({
    value,
    label: t(`riskLevels.${value}`),
  }));

  return (
    <RowList
      name="risks"
      emptyRow={{ description: '', level: 'medium', mitigation: '' }}
      renderFields={(row, updateRow) => (
        <>
          <CellInput
            label={t('rows.risks.description')}
            value={row.description}
            onChange={description => updateRow({ description })}
          />
          <NativeSelect
            label={t('rows.risks.level')}
            w={140}
            data={levelOptions}
            value={row.level}
            onChange={event =>
              updateRow({ level: event.currentTarget.value as RiskLevel })
            }
          />
          <CellInput
            label={t('rows.risks.mitigation')}
            flexBasis="100%"
            value={row.mitigation}
            onChange={mitigation => updateRow({ mitigation })}
          />
        </>
      )}
    />
  );
}
