import { useTranslation } from 'react-i18next';
import { Skill } from '../../api/generated';
import { ChipRow } from '../ChipRow';
import { ChoiceChip } from '../ChoiceChip';

interface SkillChipsProps {
  value: readonly Skill[];
  onChange: (skills: Skill[]) => void;
}

export function SkillChips({ value, onChange }: SkillChipsProps) {
  const { t } = useTranslation('common');

  function toggleSkill(skill: Skill) {
    onChange(
      value.includes(skill)
        ? value.filter(selectedSkill => selectedSkill !== skill)
        : [...value, skill],
    );
  }

  return (
    <ChipRow>
      {Object.values(Skill).map(skill => (
        <ChoiceChip
          key={skill}
          label={t(`skills.${skill}`)}
          isSelected={value.includes(skill)}
          onPress={() => toggleSkill(skill)}
        />
      ))}
    </ChipRow>
  );
}
