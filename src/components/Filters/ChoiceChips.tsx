import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup, type IconName} from '../shared';

const COLLAPSED_CHOICE_COUNT = 8;

export interface Choice {
  label: string;
  icon?: IconName;
  iconColorValue?: string;
}

interface ChoiceChipsProps<Value> {
  options: readonly Value[];
  /** A selected value that `options` lacks also gets a chip, so that it can be deselected. */
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  getChoice: (option: Value) => Choice;
  getKey?: (option: Value) => string;
  /** Further chips, after the options. */
  children?: ReactNode;
}

/** A multiple choice. A long one shows only its first and its selected options until expanded. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  getChoice,
  getKey = String,
  children,
}: ChoiceChipsProps<Value>) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedKeys = new Set(value.map(getKey));
  const entries = [
    ...new Map([...options, ...value].map(option => [getKey(option), option])),
  ];
  const shownEntries = entries.filter(
    ([key], index) =>
      isExpanded || index < COLLAPSED_CHOICE_COUNT || selectedKeys.has(key),
  );

  return (
    <ChipGroup>
      {shownEntries.map(([key, option]) => {
        const {label, icon, iconColorValue} = getChoice(option);
        const isSelected = selectedKeys.has(key);
        return (
          <Chip
            key={key}
            label={label}
            icon={isSelected ? 'check' : icon}
            iconColorValue={isSelected ? undefined : iconColorValue}
            isSelected={isSelected}
            onPress={() =>
              onChange(
                isSelected
                  ? value.filter(other => getKey(other) !== key)
                  : [...value, option],
              )
            }
          />
        );
      })}
      {shownEntries.length < entries.length && (
        <Chip
          label={t('filters.showAll', {count: entries.length})}
          icon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {children}
    </ChipGroup>
  );
}
