import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { OptionCard } from '../../../components/OptionCard';
import { RadioGroup } from '../../../components/pickers/RadioGroup';
import { ThemedText } from '../../../components/ThemedText';
import { RADII_KM, type RadiusKm } from '../searchRadius';

interface RadiusSheetProps {
  isOpen: boolean;
  value: RadiusKm;
  onChange: (radiusKm: RadiusKm) => void;
  onClose: () => void;
}

export function RadiusSheet({
  isOpen,
  value,
  onChange,
  onClose,
}: RadiusSheetProps) {
  const { t } = useTranslation('events');

  function selectRadius(radiusKm: RadiusKm) {
    onChange(radiusKm);
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} title={t('radius.title')} onClose={onClose}>
      <RadioGroup label={t('radius.title')}>
        {RADII_KM.map(radiusKm => (
          <OptionCard
            key={radiusKm}
            title={t('radius.option', { km: radiusKm })}
            isSelected={radiusKm === value}
            onPress={() => selectRadius(radiusKm)}
          />
        ))}
      </RadioGroup>
      <ThemedText variant="caption" color="caption">
        {t('location.privacy')}
      </ThemedText>
    </BottomSheet>
  );
}
