import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {spacing} from '../../theme';
import {
  AppText,
  Icon,
  ListRow,
  Screen,
  ScrollContent,
  StackHeader,
} from '../shared';

const SOURCES = [
  {
    name: 'openStreetMap',
    icon: 'map-search-outline',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'overture',
    icon: 'storefront-outline',
    url: 'https://docs.overturemaps.org/attribution/',
  },
  {
    name: 'geoNames',
    icon: 'city-variant-outline',
    url: 'https://www.geonames.org/',
  },
  {
    name: 'mapbox',
    icon: 'layers-outline',
    url: 'https://www.mapbox.com/about/maps/',
  },
] as const;

export function CreditsScreen() {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Screen>
      <StackHeader title={t('credits.title')} />
      <ScrollContent isFullBleed>
        <AppText color="textSecondary" style={styles.paragraph}>
          {t('credits.introduction')}
        </AppText>
        {SOURCES.map(({name, icon, url}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`credits.${name}.name`)}
            subtitle={t(`credits.${name}.notice`)}
            trailing={
              <Icon name="open-in-new" size={18} color="textSecondary" />
            }
            onPress={() => openUrl(url)}
          />
        ))}
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.paragraph}>
          {t('credits.correction')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraph: {padding: spacing.gutter},
});
