import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {createStyles, radii, spacing, useIsLargeText} from '../../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

// The header does not scroll, and must leave room for a field above the keyboard.
const MAX_FONT_SCALE = 1.6;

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
  const isLargeText = useIsLargeText();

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
        {!isLargeText && leading}
        <View ref={titlesRef} accessible style={styles.titles}>
          <AppText
            role="heading"
            variant="sheetTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={isLargeText ? 2 : 1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
