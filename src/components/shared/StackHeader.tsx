import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles, spacing} from '../../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface StackHeaderProps {
  title?: string;
  /** Buttons on the right. */
  actions?: ReactNode;
  /** Replaces the title, for example with a SearchField. */
  children?: ReactNode;
  hasDivider?: boolean;
  /** Defaults to going back in the stack. */
  onBack?: () => void;
}

/** The header of a pushed screen. */
export function StackHeader({
  title,
  actions,
  children,
  hasDivider = true,
  onBack,
}: StackHeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={[styles.header, hasDivider && styles.divider]}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        variant="plain"
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {children}
        {!!title && (
          <AppText
            role="heading"
            variant="sheetTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={1.6}>
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 52,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
  },
  divider: {borderBottomWidth: 1, borderBottomColor: colors.border},
  title: {flex: 1},
}));
