import { toggleValue } from '@damla/common/toggleValue';
import { useTranslation } from 'react-i18next';
import { Skill } from '../../api/generated';
import { ChipRow } from '../ChipRow';
import { ChoiceChip } from '../ChoiceChip';

interface SkillChipsProps {
  value: Skill[];
  onChange: (skills: Skill[]) => void;
}

export function SkillChips({ value, onChange }: SkillChipsProps) {
  const { t } = useTranslation('common');

  return (
    <ChipRow>
      {Object.values(Skill).map(skill => (
        <ChoiceChip
          key={skill}
          label={t(`skills.${skill}`)}
          isSelected={value.includes(skill)}
          onPress={() => onChange(toggleValue(value, skill))}
        />
      ))}
    </ChipRow>
  );
}
