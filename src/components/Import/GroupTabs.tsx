import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../theme';
import type {ImportGroup} from '../../types/api';
import {AppText, Card} from '../shared';

export const GROUPS: ImportGroup[] = [
  'matched',
  'needs_choice',
  'not_found',
  'already_saved',
];

interface GroupTabsProps {
  value: ImportGroup;
  countRows: (group: ImportGroup) => number;
  onChange: (group: ImportGroup) => void;
}

export function GroupTabs({value, countRows, onChange}: GroupTabsProps) {
  const {t} = useTranslation();

  return (
    <View role="tablist" style={styles.tabs}>
      {GROUPS.map(group => {
        const label = t(`imports.groups.${group}.label`);
        const rowCount = countRows(group);
        const needsAttention = group === 'needs_choice' && rowCount > 0;
        return (
          <Card
            key={group}
            role="tab"
            aria-label={`${label} ${rowCount.toLocaleString()}`}
            aria-selected={group === value}
            isSelected={group === value}
            style={styles.tab}
            onPress={() => onChange(group)}>
            <AppText
              variant="sheetTitle"
              color={needsAttention ? 'warning' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {rowCount.toLocaleString()}
            </AppText>
            <AppText
              variant="captionStrong"
              color={group === value ? 'primary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', gap: spacing.sm},
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
});
