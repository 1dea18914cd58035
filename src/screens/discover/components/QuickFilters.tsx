import { toggleValue } from '@damla/common/toggleValue';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import type { ListingFilterProps } from '../hooks/useListingFilters';

/** The three common filters, after a chip for each choice made in the filter sheet. */
export function QuickFilters({ filters, onChange }: ListingFilterProps) {
  const { t } = useTranslation(['discover', 'common']);
  const profileSkills = useCurrentUser().skills;
  const { skills, categories, isSavedOnly, isWeekendOnly } = filters;
  const usesProfileSkills =
    skills.length === profileSkills.length &&
    profileSkills.every(skill => skills.includes(skill));

  return (
    <ChipRow isScrollable>
      {categories.map(category => (
        <ChoiceChip
          key={category}
          isSelected
          label={t(`common:categories.${category}`)}
          onPress={() =>
            onChange({ categories: toggleValue(categories, category) })
          }
        />
      ))}
      {!usesProfileSkills &&
        skills.map(skill => (
          <ChoiceChip
            key={skill}
            isSelected
            label={t(`common:skills.${skill}`)}
            onPress={() => onChange({ skills: toggleValue(skills, skill) })}
          />
        ))}
      {profileSkills.length > 0 && (
        <ChoiceChip
          label={t('filters.mySkills')}
          isSelected={usesProfileSkills}
          onPress={() =>
            onChange({ skills: usesProfileSkills ? [] : profileSkills })
          }
        />
      )}
      <ChoiceChip
        icon={Bookmark}
        label={t('filters.saved')}
        isSelected={isSavedOnly}
        onPress={() => onChange({ isSavedOnly: !isSavedOnly })}
      />
      <ChoiceChip
        label={t('filters.weekend')}
        isSelected={isWeekendOnly}
        onPress={() => onChange({ isWeekendOnly: !isWeekendOnly })}
      />
    </ChipRow>
  );
}
