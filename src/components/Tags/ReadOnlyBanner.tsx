import {useTranslation} from 'react-i18next';
import {useProAccess} from '../../hooks/useProAccess';
import type {ProFeature} from '../../navigation/paywall';
import {Banner} from '../shared';

interface ReadOnlyBannerProps {
  feature: ProFeature;
  message: string;
}

/** Tells a user whose Pro has lapsed why a screen cannot be edited. Renders nothing for Pro. */
export function ReadOnlyBanner({feature, message}: ReadOnlyBannerProps) {
  const {t} = useTranslation();
  const {isPro, requirePro} = useProAccess();

  return isPro ? null : (
    <Banner
      icon="lock-outline"
      tone="neutral"
      message={message}
      action={{label: t('pro.upgrade'), onPress: () => requirePro(feature)}}
    />
  );
}
