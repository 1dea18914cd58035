import { toggleValue } from '@damla/common/toggleValue';
import { useTranslation } from 'react-i18next';
import { Category } from '../../../api/generated';
import { ActionButton } from '../../../components/ActionButton';
import { BottomSheet } from '../../../components/BottomSheet';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { FieldLayout } from '../../../components/FieldLayout';
import { SkillChips } from '../../../components/pickers/SkillChips';
import type { ListingFilterProps } from '../hooks/useListingFilters';

interface FilterSheetProps extends ListingFilterProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FilterSheet({
  filters,
  onChange,
  isOpen,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation(['discover', 'common']);

  return (
    <BottomSheet
      isOpen={isOpen}
      isTall
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <>
          <ActionButton label={t('filters.show')} onPress={onClose} />
          <ActionButton
            variant="ghost"
            size="small"
            label={t('filters.clear')}
            onPress={() => onChange({ skills: [], categories: [] })}
          />
        </>
      }
    >
      <FieldLayout label={t('filters.categories')}>
        <ChipRow>
          {Object.values(Category).map(category => (
            <ChoiceChip
              key={category}
              label={t(`common:categories.${category}`)}
              isSelected={filters.categories.includes(category)}
              onPress={() =>
                onChange({
                  categories: toggleValue(filters.categories, category),
                })
              }
            />
          ))}
        </ChipRow>
      </FieldLayout>
      <FieldLayout label={t('filters.skills')}>
        <SkillChips
          value={filters.skills}
          onChange={skills => onChange({ skills })}
        />
      </FieldLayout>
    </BottomSheet>
  );
}
