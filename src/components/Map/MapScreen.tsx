import {useTranslation} from 'react-i18next';
import {Screen, TabHeader} from '../shared';

export function MapScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.map')} />
    </Screen>
  );
}
