import {useTranslation} from 'react-i18next';
import {Screen, ScrollContent, StackHeader} from '../shared';
import {AboutSection} from './AboutSection';
import {AccountSection} from './AccountSection';
import {DataSection} from './DataSection';
import {NotificationSections} from './NotificationSections';

export function SettingsScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollContent isFullBleed>
        <NotificationSections />
        <DataSection />
        <AccountSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
