import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {usePlatform} from '../../context/PlatformProvider';
import {createStyles, radii, spacing} from '../../theme';
import {AppText, Card, IconButton, showToast} from '../shared';

interface ChangeCardProps {
  title: string;
  subtitle: string;
  children: ReactNode;
  actions: ReactNode;
}

/** The frame of an entry on the Unsent changes screen. */
export function ChangeCard({
  title,
  subtitle,
  children,
  actions,
}: ChangeCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {children}
      <View style={styles.actions}>{actions}</View>
    </Card>
  );
}

/** Text that the user typed, in full, with a button to copy it. */
export function TypedText({text, label}: {text: string; label?: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {clipboard} = usePlatform();

  function copyText(): void {
    clipboard.copyText(text);
    showToast({message: t('sync.unsent.copied')});
  }

  return (
    <View style={styles.typedText}>
      <View style={styles.lines}>
        {!!label && (
          <AppText variant="sectionLabel" color="textSecondary">
            {label}
          </AppText>
        )}
        <AppText selectable>{text}</AppText>
      </View>
      <IconButton
        icon="content-copy"
        label={t('sync.unsent.copy')}
        variant="plain"
        iconSize={18}
        color="textSecondary"
        onPress={copyText}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {gap: spacing.sm},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  typedText: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  lines: {flex: 1, gap: 2, paddingVertical: 10},
}));
