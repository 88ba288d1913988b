import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformProvider';
import {ListRow, SectionLabel, showToast} from '../shared';

export function AboutSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {appVersion, clipboard, config, links} = usePlatform();

  function contactSupport() {
    links.openUrl(`mailto:${config.supportEmail}`).catch(() => {
      clipboard.copyText(config.supportEmail);
      showToast({message: t('settings.about.addressCopied')});
    });
  }

  return (
    <>
      <SectionLabel isInset label={t('settings.about.title')} />
      <ListRow
        title={t('settings.about.support')}
        subtitle={config.supportEmail}
        icon="lifebuoy"
        onPress={contactSupport}
      />
      <ListRow
        title={t('legal.terms.title')}
        icon="file-document-outline"
        onPress={() => navigation.navigate('Terms')}
      />
      <ListRow
        title={t('legal.privacy.title')}
        icon="shield-lock-outline"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        title={t('credits.title')}
        icon="database-outline"
        onPress={() => navigation.navigate('Credits')}
      />
      <ListRow
        title={t('settings.about.version')}
        icon="information-outline"
        value={appVersion}
        hasDivider={false}
      />
    </>
  );
}
