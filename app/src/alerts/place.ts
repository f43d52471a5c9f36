import type { Instant } from '@hct/domain/time';
import { Platform } from 'react-native';
import type { LocationFix } from '../device/location.types';
import { t } from '../i18n';
import { formatAge } from '../i18n/format';

export const describePlace = (fix: LocationFix | null, now: Instant): string =>
  fix
    ? t('alerts.place', {
        lat: fix.lat.toFixed(5),
        lng: fix.lng.toFixed(5),
        accuracy: Math.round(fix.accuracy),
        age: formatAge(fix.at, now),
      })
    : t('alerts.noLocation');

export const mapLink = ({ lat, lng }: LocationFix): string =>
  Platform.select({
    ios: `maps:?q=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}`,
  });
