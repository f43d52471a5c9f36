import type { AlertLocation } from '@hct/domain/alerts';
import type { Instant } from '@hct/domain/time';
import { Platform } from 'react-native';
import { t } from '../i18n';
import { formatAge } from '../i18n/format';

export const describePlace = (fix: AlertLocation | null, now: Instant): string =>
  fix
    ? t(fix.accuracy === null ? 'alerts.roughPlace' : 'alerts.place', {
        latitude: fix.lat.toFixed(5),
        // Not `lng`, which i18next takes as the language.
        longitude: fix.lng.toFixed(5),
        accuracy: Math.round(fix.accuracy ?? 0),
        age: formatAge(fix.at, now),
      })
    : t('alerts.noLocation');

export const mapLink = ({ lat, lng }: AlertLocation): string =>
  Platform.select({
    ios: `maps:?q=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}`,
  });
