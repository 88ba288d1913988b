import {useTranslation} from 'react-i18next';

import {showToast} from '../components/shared';
import {usePlatform} from '../context/PlatformProvider';

/** Returns a function that opens `url` in another app, or shows a toast if that fails. */
export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation();
  const {links} = usePlatform();
  return url => {
    links.openUrl(url).catch(() => showToast({message: t('map.openFailed')}));
  };
}
