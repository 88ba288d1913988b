import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup, Section, TextField} from '../shared';

const PRESET_DAY_COUNTS = [7, 30, 90, 365];
const MAX_DIGIT_COUNT = 4;

interface VisitedWithinFieldProps {
  value: number | null;
  onChange: (dayCount: number | null) => void;
}

export function VisitedWithinField({value, onChange}: VisitedWithinFieldProps) {
  const {t} = useTranslation();
  const [isCustom, setIsCustom] = useState(
    value !== null && !PRESET_DAY_COUNTS.includes(value),
  );

  return (
    <Section label={t('filters.visitedWithin')}>
      <ChipGroup>
        {PRESET_DAY_COUNTS.map(dayCount => {
          const isSelected = !isCustom && dayCount === value;
          return (
            <Chip
              key={dayCount}
              label={t('filters.dayCount', {count: dayCount})}
              isSelected={isSelected}
              onPress={() => {
                setIsCustom(false);
                onChange(isSelected ? null : dayCount);
              }}
            />
          );
        })}
        <Chip
          label={t('filters.otherDayCount')}
          isSelected={isCustom}
          onPress={() => {
            setIsCustom(!isCustom);
            onChange(null);
          }}
        />
      </ChipGroup>
      {isCustom && (
        <TextField
          label={t('filters.dayCountLabel')}
          autoFocus={value === null}
          inputMode="numeric"
          maxLength={MAX_DIGIT_COUNT}
          value={String(value ?? '')}
          onChangeText={text =>
            onChange(Number(text.replace(/\D/g, '')) || null)
          }
        />
      )}
    </Section>
  );
}
