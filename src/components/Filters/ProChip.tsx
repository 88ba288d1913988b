import {useTranslation} from 'react-i18next';
import {useProAccess} from '../../hooks/useProAccess';
import type {ProFeature} from '../../navigation/paywall';
import {Chip, type IconName} from '../shared';

interface ProChipProps {
  feature: ProFeature;
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** A chip that shows a free user a lock, and opens the Paywall before it runs `onPress`. */
export function ProChip({feature, onPress, ...chipProps}: ProChipProps) {
  const {t} = useTranslation();
  const {isPro, requirePro} = useProAccess();
  const {label} = chipProps;

  return (
    <Chip
      {...chipProps}
      aria-label={isPro ? label : t('filters.lockedLabel', {feature: label})}
      isLocked={!isPro}
      onPress={() => requirePro(feature, onPress)}
    />
  );
}
