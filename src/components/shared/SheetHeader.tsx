import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as a CategoryTile. */
  leading?: ReactNode;
  onDismiss: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  leading,
  onDismiss,
}: SheetHeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const titlesRef = useRef<View>(null);

  // The control that opened the sheet is now hidden from screen readers.
  useEffect(() => {
    if (titlesRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titlesRef.current, 'focus');
    }
  }, []);

  return (
    // The drag gesture needs a native view to attach to.
    <View collapsable={false}>
      <View style={styles.handle} />
      <View style={styles.header}>
        {leading}
        <View ref={titlesRef} accessible style={styles.titles}>
          <AppText role="heading" variant="sheetTitle" numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton
          icon="close"
          label={t('common.close')}
          variant="plain"
          color="textSecondary"
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  titles: {flex: 1},
}));
