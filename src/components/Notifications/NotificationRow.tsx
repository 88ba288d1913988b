import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useNotificationWrites} from '../../hooks/useNotifications';
import {createStyles, radii, spacing, useIsLargeText} from '../../theme';
import type {NotificationResponse} from '../../types/api';
import {RelationshipButtons} from '../Friends/RelationshipButtons';
import {InvitationButtons} from '../Lists/InvitationButtons';
import {
  Avatar,
  ContextLine,
  IconTile,
  showSaveFailure,
  Touchable,
} from '../shared';
import {EmphasizedText} from '../Social/EmphasizedText';
import {RelativeTime} from '../Social/RelativeTime';
import {openNotificationTarget} from './openNotificationTarget';

const LEADING_SIZE = 42;

interface NotificationProps {
  notification: NotificationResponse;
}

export function NotificationRow({notification}: NotificationProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const {markRead} = useNotificationWrites();
  const {type, actor, place, list, resolution} = notification;
  const isUnread = notification.read_at === null;

  function openNotification() {
    if (isUnread) {
      markRead(notification.id).catch(showSaveFailure);
    }
    openNotificationTarget(notification);
  }

  const status = (
    <View style={styles.status}>
      <RelativeTime timestamp={notification.created_at} />
      {isUnread && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          style={styles.dot}
        />
      )}
    </View>
  );

  return (
    <View style={[styles.row, isUnread && styles.unread]}>
      <Touchable onPress={openNotification} style={styles.main}>
        {!isLargeText && <NotificationIcon notification={notification} />}
        <View style={styles.lines}>
          <EmphasizedText
            i18nKey={`notifications.message.${type}`}
            values={{
              name: actor?.display_name,
              place: place?.name,
              list: list?.name ?? t('lists.invite.unavailableList'),
            }}
          />
          {resolution && (
            <ContextLine
              icon={resolution === 'accepted' ? 'check' : 'close'}
              text={t(`notifications.resolution.${resolution}`)}
            />
          )}
          {isLargeText && status}
        </View>
        {!isLargeText && status}
      </Touchable>
      {resolution === null && <AnswerButtons notification={notification} />}
    </View>
  );
}

function NotificationIcon({notification: {type, actor}}: NotificationProps) {
  if (actor) {
    return <Avatar name={actor.display_name} size={LEADING_SIZE} />;
  }
  return type === 'nearby' ? (
    <IconTile
      icon="map-marker-radius-outline"
      tone="wishlist"
      size={LEADING_SIZE}
    />
  ) : (
    <IconTile icon="star-outline" tone="warning" size={LEADING_SIZE} />
  );
}

function AnswerButtons({notification: {type, actor, list}}: NotificationProps) {
  const styles = useStyles();
  const style = [styles.buttons, !useIsLargeText() && styles.belowMessage];

  if (type === 'list_invite' && list !== null) {
    return (
      <View style={style}>
        <InvitationButtons key={list.id} list={list} />
      </View>
    );
  }
  if (type !== 'friend_request' || actor === null) {
    return null;
  }
  return (
    <View style={style}>
      <RelationshipButtons user={actor} relationship="request_received" />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {borderBottomWidth: 1, borderBottomColor: colors.border},
  unread: {backgroundColor: colors.primaryTint},
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  lines: {flex: 1, gap: 2},
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  buttons: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  belowMessage: {marginLeft: LEADING_SIZE + spacing.md},
}));
