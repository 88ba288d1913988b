import {subDays} from 'date-fns/subDays';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformProvider';
import {useTheme} from '../../theme';
import {
  formatCalendarDate,
  getToday,
  toCalendarDate,
} from '../../utils/calendarDate';
import {Chip, ChipGroup, FieldError, Section} from '../shared';

interface VisitDateInputProps {
  /** A calendar date, `YYYY-MM-DD`. */
  value: string;
  onChange: (date: string) => void;
  error?: string;
}

export function VisitDateInput({value, onChange, error}: VisitDateInputProps) {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();
  const {DatePicker} = usePlatform();
  const [isPicking, setIsPicking] = useState(false);
  const today = getToday();
  const yesterday = toCalendarDate(subDays(new Date(), 1));
  const isOtherDate = value !== today && value !== yesterday;

  function chooseDate(date: string) {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <Section label={t('visits.date')}>
      <ChipGroup>
        <Chip
          label={t('visits.today')}
          isSelected={value === today}
          onPress={() => chooseDate(today)}
        />
        <Chip
          label={t('visits.yesterday')}
          isSelected={value === yesterday}
          onPress={() => chooseDate(yesterday)}
        />
        <Chip
          label={isOtherDate ? formatCalendarDate(value) : t('visits.pickDate')}
          icon="calendar-blank-outline"
          isSelected={isOtherDate}
          onPress={() => setIsPicking(!isPicking)}
        />
      </ChipGroup>
      {isPicking && (
        <DatePicker
          value={value}
          maximumDate={today}
          accessibilityLabel={t('visits.date')}
          accentColor={colors.primary}
          colorScheme={scheme}
          onChange={chooseDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
      <FieldError message={error} />
    </Section>
  );
}
