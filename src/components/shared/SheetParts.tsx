import {
  BottomSheetFooter,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import {createContext, useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radii, spacing} from '../../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface SheetParts {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as a CategoryTile. */
  leading?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  onDismiss: () => void;
}

// BottomSheet takes its header and footer as component types and remounts them
// when the type changes, so their content reaches them through context.
export const SheetPartsContext = createContext<SheetParts>({
  title: '',
  onDismiss: () => {},
});

export function SheetHeader() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {title, subtitle, leading, onDismiss} = useContext(SheetPartsContext);

  return (
    <View>
      <View style={styles.handle} />
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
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

export function SheetFooter(footerProps: BottomSheetFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {footer} = useContext(SheetPartsContext);

  return (
    <BottomSheetFooter {...footerProps}>
      <View
        style={[
          styles.footer,
          {paddingBottom: Math.max(insets.bottom, spacing.gutter)},
        ]}>
        {footer}
      </View>
    </BottomSheetFooter>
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
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surface,
  },
}));
