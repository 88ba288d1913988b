import {useTranslation} from 'react-i18next';
import {Platform, type StyleProp, type ViewStyle} from 'react-native';
import {usePlatform} from '../../context/PlatformProvider';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import type {Position} from '../../platform';
import {getDirectionsLinks, type MapsApp} from '../../utils/placeLinks';
import {Button, openActionMenu, type IconName} from '../shared';

const MAPS_APP_ICONS: Record<MapsApp, IconName> = {
  apple: 'apple',
  google: 'google-maps',
  waze: 'waze',
  citymapper: 'subway-variant',
  other: 'map-outline',
};

interface DirectionsButtonProps {
  name: string;
  position: Position;
  style?: StyleProp<ViewStyle>;
}

/** Offers the maps apps that are installed, or opens the only one. */
export function DirectionsButton({
  name,
  position,
  style,
}: DirectionsButtonProps) {
  const {t} = useTranslation();
  const {links} = usePlatform();
  const openUrl = useOpenUrl();

  async function chooseMapsApp(): Promise<void> {
    const candidates = getDirectionsLinks(name, position, Platform.OS);
    const availability = await Promise.all(
      candidates.map(
        ({app, url}) =>
          app === 'google' || links.canOpenUrl(url).catch(() => false),
      ),
    );
    const choices = candidates.filter((_, index) => availability[index]);
    if (choices.length === 1) {
      openUrl(choices[0].url);
      return;
    }
    openActionMenu({
      title: t('map.directions'),
      subtitle: name,
      actions: choices.map(({app, url}) => ({
        label: t(`map.apps.${app}`),
        icon: MAPS_APP_ICONS[app],
        onPress: () => openUrl(url),
      })),
    });
  }

  return (
    <Button
      label={t('map.directions')}
      icon="directions"
      variant="surface"
      size="small"
      style={style}
      onPress={chooseMapsApp}
    />
  );
}
