import { Input, Select, Text, TextInput, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { zCostRow } from '../../../../api/generated/zod.gen';
import { useCurrencyOptions } from '../../../../forms/useCurrencyOptions';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useDraft } from '../draft/useDraft';
import { BudgetTotals } from './BudgetTotals';
import { CellInput } from './CellInput';
import { RowList } from './RowList';

interface AmountInputProps {
  label: string;
  width: number;
  value: string;
  isRowInvalid: boolean;
  onChange: (value: string) => void;
}

/** The text is saved as typed, and the server parses it into an exact decimal. */
function AmountInput({
  label,
  width,
  value,
  isRowInvalid,
  onChange,
}: AmountInputProps) {
  return (
    <TextInput
      label={label}
      w={width}
      inputMode="decimal"
      maxLength={Number(zCostRow.shape.unitCost.maxLength)}
      value={value}
      error={isRowInvalid}
      onChange={event => onChange(event.currentTarget.value)}
    />
  );
}

export function BudgetFields() {
  const { t } = useTranslation(['proposals', 'grants']);
  const { formatMoney } = useFormatters();
  const { proposal, content, updateContent } = useDraft();
  const { rowAmounts } = proposal.budget;

  function formatRowAmount(rowId: string): string {
    const amount = rowAmounts[rowId];
    return amount ? formatMoney(amount, content.currency) : '—';
  }

  /** A row whose amount has not been typed yet is only unfinished. */
  function isRowInvalid(rowId: string): boolean {
    const { costs, coFunding } = proposal.content;
    const savedAmountText =
      costs.find(({ id }) => id === rowId)?.unitCost ??
      coFunding.find(({ id }) => id === rowId)?.amount;
    return rowAmounts[rowId] === null && savedAmountText !== '';
  }

  return (
    <>
      <Select
        label={t('grants:currency')}
        maw={280}
        searchable
        allowDeselect={false}

        data={useCurrencyOptions()}
        value={content.currency}
        onChange={currency => currency && updateContent({ currency })}
      />
      <Title order={3}>{t('budget.costs')}</Title>
      <RowList
        name="costs"
        emptyRow={{ description: '', quantity: '1', unitCost: '' }}
        renderFields={(row, updateRow) => {
          const isInvalid = isRowInvalid(row.id);
          return (
            <>
              <CellInput
                label={t('rows.costs.description')}
                value={row.description}
                onChange={description => updateRow({ description })}
              />
              <AmountInput
                label={t('rows.costs.quantity')}
                width={84}
                value={row.quantity}
                isRowInvalid={isInvalid}
                onChange={quantity => updateRow({ quantity })}
              />
              <AmountInput
                label={t('rows.costs.unitCost')}
                width={120}
                value={row.unitCost}
                isRowInvalid={isInvalid}
                onChange={unitCost => updateRow({ unitCost })}
              />
              <Input.Wrapper
                label={t('budget.rowTotal')}
                labelElement="div"
                miw={116}
                ms="auto"
                ta="end"
              >
                <Text fw={600} lh="2.75rem">
                  {formatRowAmount(row.id)}
                </Text>
              </Input.Wrapper>
            </>
          );
        }}
      />
      <div>
        <Title order={3}>{t('budget.coFunding')}</Title>
        <Text size="xs" c="dimmed">
          {t('budget.coFundingHint')}
        </Text>
      </div>
      <RowList
        name="coFunding"
        emptyRow={{ description: '', amount: '' }}
        renderFields={(row, updateRow) => (
          <>
            <CellInput
              label={t('rows.coFunding.description')}
              value={row.description}
              onChange={description => updateRow({ description })}
            />
            <AmountInput
              label={t('rows.coFunding.amount')}
              width={160}
              value={row.amount}
              isRowInvalid={isRowInvalid(row.id)}
              onChange={amount => updateRow({ amount })}
            />
          </>
        )}
      />
      <BudgetTotals />
    </>
  );
}
