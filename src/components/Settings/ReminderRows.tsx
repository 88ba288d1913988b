import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformProvider';
import {
  useGeofencingPermission,
  usePushPermission,
} from '../../hooks/usePermissions';
import {useProAccess} from '../../hooks/useProAccess';
import type {NotificationSettings} from '../../sync/reminders/reminders';
import {formatDistance, isImperialLocale} from '../../utils/distance';
import {
  Banner,
  ListRow,
  openActionMenu,
  SwitchRow,
  type IconName,
} from '../shared';
import {SettingSyncMarker} from './SettingSyncMarker';

const METRIC_RADII_METERS = [100, 200, 300, 500, 750, 1000];
/** 500 ft, then 0.2 to 0.6 mi. */
const IMPERIAL_RADII_METERS = [152, 322, 483, 644, 805, 966];
const MIN_RELIABLE_RADIUS_METERS = 200;
const DELAYS_DAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns the locale's presets, with `storedRadius` if it was chosen in other units. */
function listRadiusOptions(storedRadius: number): number[] {
  const presets = isImperialLocale()
    ? IMPERIAL_RADII_METERS
    : METRIC_RADII_METERS;
  const hasPreset = presets.some(
    radius => formatDistance(radius) === formatDistance(storedRadius),
  );
  return hasPreset ? presets : [...presets, storedRadius].sort((a, b) => a - b);
}

interface ReminderRowsProps {
  settings: NotificationSettings;
  onChange: (changes: Partial<NotificationSettings>) => void;
}

export function ReminderRows(props: ReminderRowsProps) {
  return (
    <>
      <NearbyRows {...props} />
      <ReviewRows {...props} />
    </>
  );
}

interface ProSwitchRowProps {
  title: string;
  subtitle: string;
  context: ReactNode;
  icon: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** For a free user it is a locked row, which turns on after an upgrade. */
function ProSwitchRow({value, onValueChange, ...rowProps}: ProSwitchRowProps) {
  const {isPro, requirePro} = useProAccess();
  return isPro ? (
    <SwitchRow {...rowProps} value={value} onValueChange={onValueChange} />
  ) : (
    <ListRow
      {...rowProps}
      isLocked
      onPress={() => requirePro('reminders', () => onValueChange(true))}
    />
  );
}

function NearbyRows({settings, onChange}: ReminderRowsProps) {
  const {t} = useTranslation();
  const {links} = usePlatform();
  const {isPro} = useProAccess();
  const push = usePushPermission();
  const location = useGeofencingPermission();
  const distance = formatDistance(settings.nearby_radius_m);
  const isActive = isPro && settings.nearby_enabled;

  async function setEnabled(isEnabled: boolean) {
    onChange({nearby_enabled: isEnabled});
    if (isEnabled) {
      await push.requestPermission();
      await location.requestPermission();
    }
  }

  async function allowLocation() {
    if (!(await location.requestPermission())) {
      await links.openSettings();
    }
  }

  function openRadiusMenu() {
    openActionMenu({
      title: t('reminders.nearby.radius'),
      actions: listRadiusOptions(settings.nearby_radius_m).map(radius => ({
        label: formatDistance(radius),
        description:
          radius < MIN_RELIABLE_RADIUS_METERS
            ? t('reminders.nearby.smallRadius')
            : undefined,
        isSelected: formatDistance(radius) === distance,
        onPress: () => onChange({nearby_radius_m: radius}),
      })),
    });
  }

  return (
    <>
      <ProSwitchRow
        title={t('reminders.nearby.title')}
        subtitle={t('reminders.nearby.subtitle', {distance})}
        context={<SettingSyncMarker name="nearby_enabled" />}
        icon="map-marker-radius-outline"
        value={settings.nearby_enabled}
        onValueChange={setEnabled}
      />
      {isActive && location.permission && location.permission !== 'always' && (
        <Banner
          icon="map-marker-off-outline"
          message={t('reminders.nearby.permission')}
          action={{label: t('reminders.nearby.allow'), onPress: allowLocation}}
        />
      )}
      {isActive && (
        <ListRow
          title={t('reminders.nearby.radius')}
          context={<SettingSyncMarker name="nearby_radius_m" />}
          icon="radius-outline"
          value={distance}
          onPress={openRadiusMenu}
        />
      )}
    </>
  );
}

function ReviewRows({settings, onChange}: ReminderRowsProps) {
  const {t} = useTranslation();
  const {isPro} = useProAccess();
  const push = usePushPermission();
  const count = settings.review_delay_days;

  async function setEnabled(isEnabled: boolean) {
    onChange({review_enabled: isEnabled});
    if (isEnabled) {
      await push.requestPermission();
    }
  }

  function openDelayMenu() {
    openActionMenu({
      title: t('reminders.review.delay'),
      subtitle: t('reminders.review.delayHint'),
      actions: DELAYS_DAYS.map(delay => ({
        label: t('reminders.review.days', {count: delay}),
        isSelected: delay === count,
        onPress: () => onChange({review_delay_days: delay}),
      })),
    });
  }

  return (
    <>
      <ProSwitchRow
        title={t('reminders.review.title')}
        subtitle={t('reminders.review.subtitle', {count})}
        context={<SettingSyncMarker name="review_enabled" />}
        icon="star-outline"
        value={settings.review_enabled}
        onValueChange={setEnabled}
      />
      {isPro && settings.review_enabled && (
        <ListRow
          title={t('reminders.review.delay')}
          context={<SettingSyncMarker name="review_delay_days" />}
          icon="clock-outline"
          value={t('reminders.review.days', {count})}
          onPress={openDelayMenu}
        />
      )}
    </>
  );
}
