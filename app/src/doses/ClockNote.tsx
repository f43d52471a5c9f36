import { offsetAt } from '@hct/domain/time';
import { useState, type ReactElement } from 'react';
import { Notice } from '../components';
import { t } from '../i18n';
import { formatTime } from '../i18n/format';
import type { Chart } from './chart';
import { TravelSheet } from './TravelSheet';
import { placeOf } from './words';

/** Says whose clock the times follow whenever it is not the device's, and offers the owner a switch. */
export const ClockNote = ({ chart }: { chart: Chart }): ReactElement | null => {
  const [isSwitching, setSwitching] = useState(false);
  const { zone, now, name } = chart;
  if (offsetAt(zone, now) === -new Date(now).getTimezoneOffset()) return null;

  const [home, time] = [placeOf(zone.name), formatTime(zone, now)];
  if (!chart.isOwn) return <Notice icon="earth" message={t('doses.ownersTime', { name, place: home, time })} />;

  const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const here = placeOf(deviceZone);
  return (
    <>
      <Notice
        icon="airplane"
        title={t('doses.travel.title', { home })}
        message={t('doses.travel.message', { here, home, time })}
        action={{ label: t('doses.travel.review', { here }), onPress: () => setSwitching(true) }}
      />
      {isSwitching && <TravelSheet chart={chart} zoneName={deviceZone} onClose={() => setSwitching(false)} />}
    </>
  );
};
