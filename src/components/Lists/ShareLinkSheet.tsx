import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlatform} from '../../context/PlatformProvider';
import {useListWrites} from '../../hooks/useListWrites';
import {useEntitySyncStatus} from '../../hooks/useSyncStatus';
import {createStyles, radii, spacing} from '../../theme';
import type {PlaceList} from '../../types/lists';
import {
  AppText,
  askConfirmation,
  Button,
  Icon,
  Sheet,
  showSaveFailure,
  showToast,
  useCloseSheet,
} from '../shared';
import {openListSheet} from './openListSheet';

/** Returns a function that shows a list's link, after asking to create it if there is none. */
export function useShareList(): (list: PlaceList) => Promise<void> {
  const {t} = useTranslation();
  const {editList} = useListWrites();

  return async list => {
    const isConfirmed =
      list.visibility === 'link' ||
      (await askConfirmation({
        title: t('lists.share.confirmTitle'),
        message: t('lists.share.confirmMessage'),
        confirmLabel: t('lists.share.confirm'),
      }));
    if (isConfirmed) {
      await editList(list, {visibility: 'link'}).then(
        () => openListSheet(list.id, ShareLinkSheet),
        showSaveFailure,
      );
    }
  };
}

function ShareLinkSheet({list}: {list: PlaceList}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {clipboard, share} = usePlatform();
  const {editList} = useListWrites();
  const closeSheet = useCloseSheet();
  const isDelayed = useEntitySyncStatus(list.id) !== 'synced';
  const url = list.share_url ?? '';

  useEffect(() => {
    if (list.visibility !== 'link') {
      closeSheet();
    }
  }, [list.visibility, closeSheet]);

  function sendLink() {
    share
      .shareLink({url, title: list.name})
      .catch(() => showToast({message: t('lists.share.failed')}));
  }

  function copyLink() {
    clipboard.copyText(url);
    closeSheet();
    showToast({message: t('lists.share.copied')});
  }

  async function revokeLink() {
    const isConfirmed = await askConfirmation({
      title: t('lists.share.revokeTitle'),
      message: t('lists.share.revokeMessage'),
      confirmLabel: t('lists.share.revokeLabel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await editList(list, {visibility: 'private'}).catch(showSaveFailure);
    }
  }

  return (
    <Sheet title={t('lists.detail.shareLink')} subtitle={list.name}>
      <AppText color="textSecondary">{t('lists.share.explanation')}</AppText>
      <View style={styles.link}>
        <Icon
          name={url ? 'link-variant' : 'cloud-upload-outline'}
          color="textSecondary"
        />
        <AppText
          aria-live="polite"
          numberOfLines={url ? 1 : undefined}
          color={url ? 'text' : 'textSecondary'}
          style={styles.url}>
          {url || t(isDelayed ? 'lists.share.waiting' : 'lists.share.creating')}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('lists.share.send')}
          icon="share-variant-outline"
          disabled={!url}
          onPress={sendLink}
        />
        <Button
          label={t('lists.share.copy')}
          icon="content-copy"
          variant="secondary"
          disabled={!url}
          onPress={copyLink}
        />
        {list.role === 'owner' && (
          <Button
            label={t('lists.share.revokeLabel')}
            variant="destructiveText"
            size="medium"
            onPress={revokeLink}
          />
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({colors}) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  url: {flex: 1},
  buttons: {gap: spacing.sm},
}));
