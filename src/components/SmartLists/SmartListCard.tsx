import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useProAccess} from '../../hooks/useProAccess';
import {useSmartListMatches, type SmartList} from '../../hooks/useSmartLists';
import {spacing, useIsLargeText} from '../../theme';
import {
  AppText,
  Card,
  Icon,
  IconTile,
  joinDetails,
  type IconName,
} from '../shared';
import {SyncMarker} from '../Sync/SyncMarker';
import {openSmartListForm} from './SmartListForm';
import {useRuleSummary} from './useRuleSummary';

/** A Smart List's name, rules and number of places. Opens its screen. */
export function SmartListCard({list}: {list: SmartList}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {matches} = useSmartListMatches(list.smart_rules);
  const descriptions = useRuleSummary(list.smart_rules);

  return (
    <CardLayout
      title={list.name}
      detail={joinDetails(
        ...descriptions.map(({text}) => text),
        matches
          ? t('lists.placeCount', {count: matches.length})
          : t('smartLists.location.needed'),
      )}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate('SmartList', {listId: list.id})}>
      <SyncMarker entityId={list.id} />
    </CardLayout>
  );
}

/** Opens the editor, after the Paywall for a user without Pro. */
export function NewSmartListCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isPro, requirePro} = useProAccess();

  const openEditor = () =>
    openSmartListForm({
      onCreate: listId => navigation.navigate('SmartList', {listId}),
    });

  return (
    <CardLayout
      title={t('smartLists.new')}
      detail={t('smartLists.newDescription')}
      tone="neutral"
      trailingIcon={isPro ? 'plus' : 'lock-outline'}
      onPress={() => requirePro('smartLists', openEditor)}
    />
  );
}

interface CardLayoutProps {
  title: string;
  detail: string;
  tone?: 'primary' | 'neutral';
  trailingIcon: IconName;
  onPress: () => void;
  children?: ReactNode;
}

function CardLayout({
  title,
  detail,
  tone,
  trailingIcon,
  onPress,
  children,
}: CardLayoutProps) {
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card} onPress={onPress}>
      {!isLargeText && <IconTile icon="auto-fix" tone={tone} size={58} />}
      <View style={styles.lines}>
        <AppText variant="rowTitle" numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
        {children}
      </View>
      <Icon name={trailingIcon} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: 1},
});
