import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getElapsedTime} from '../../utils/relativeTime';
import {AppText} from '../shared';

const UPDATE_INTERVAL_MS = 10_000;

/** "now", "5m", "3h" or "2d", advancing while it is on screen. */
export function RelativeTime({timestamp}: {timestamp: string}) {
  const {t} = useTranslation();
  const [nowMs, setNowMs] = useState(Date.now);
  const {unit, count} = getElapsedTime(timestamp, nowMs);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <AppText
      variant="caption"
      color="textSecondary"
      aria-label={t(`social.spokenTime.${unit}`, {count})}>
      {t(`social.time.${unit}`, {count})}
    </AppText>
  );
}
