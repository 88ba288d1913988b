import {useTranslation} from 'react-i18next';
import {Screen, TabHeader} from '../shared';

export function SocialScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.social')} />
    </Screen>
  );
}
