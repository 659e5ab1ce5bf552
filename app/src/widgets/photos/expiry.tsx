import type {Photo} from '@group-fitness/domain/api/photos';
import {HOUR, MINUTE} from '@group-fitness/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';
import {useNow} from '../../hooks/useNow';

const TICK = 5000;

/** Needs no connection. A photo goes at the last tick before its expiry, never after it. */
export function useUnexpired<Item extends Photo>(photos: Item[]): Item[] {
  const now = useNow(TICK);
  return photos.filter(photo => Date.parse(photo.expiresAt) > now + TICK);
}

export function useTimeLeft({expiresAt}: Photo): string {
  const {t} = useTranslation('photos');
  const left = Date.parse(expiresAt) - useNow(TICK);
  return left >= HOUR
    ? t('hoursLeft', {count: Math.floor(left / HOUR)})
    : t('minutesLeft', {count: Math.max(1, Math.floor(left / MINUTE))});
}

export function TimeLeftBadge({photo}: {photo: Photo}): ReactElement {
  return <Badge tint="warning" icon="timer-sand" label={useTimeLeft(photo)} />;
}
