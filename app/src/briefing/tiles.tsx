import { latestReading, type Day } from '@hct/domain/samples';
import { localDateOf } from '@hct/domain/time';
import { findLast } from 'lodash-es';
import type { ReactElement } from 'react';
import { Tile } from '../components';
import { t } from '../i18n';
import { formatAge, formatDay, formatTime } from '../i18n/format';
import { navigate } from '../navigation/navigate';
import { useNow, usePerson } from '../sync';
import { formatReading, MEASURES, type Charted, type ShownVital } from './measures';
import { useDays, useUnits } from './useDays';

type Props = { ownerId?: string };

/** The first two are shown even when empty, so that people find where to connect them. */
const TILED: ShownVital[] = ['glucose', 'bp', 'restingHr', 'spo2', 'weight'];
const ALWAYS_SHOWN = 2;

const MeasureTile = ({
  type,
  ownerId,
  value,
  note,
}: Props & { type: Charted; value?: string; note?: string }): ReactElement => {
  const look = { icon: MEASURES[type].icon, color: MEASURES[type].color, caption: t(`samples.names.${type}`) };
  if (value)
    return <Tile {...look} value={value} note={note} onPress={() => navigate('VitalDetail', { type, ownerId })} />;
  if (ownerId) return <Tile {...look} note={t('samples.none')} />;
  return <Tile {...look} note={t('samples.connect')} onPress={() => navigate('Devices')} />;
};

/** `Tile`s of the latest readings, for a `TileGrid`. */
export const VitalsTiles = ({ ownerId }: Props): ReactElement => {
  const [days, units, now] = [useDays(ownerId), useUnits(), useNow()];
  return (
    <>
      {TILED.map((type, index) => {
        const reading = latestReading(days, type);
        const shown = reading && { value: formatReading(type, reading, units), note: formatAge(reading.at, now) };
        return (reading || index < ALWAYS_SHOWN) && <MeasureTile key={type} type={type} ownerId={ownerId} {...shown} />;
      })}
    </>
  );
};

/** `Tile`s of the latest steps and sleep, for a `TileGrid`. */
export const ActivityTiles = ({ ownerId }: Props): ReactElement => {
  const [days, units, now] = [useDays(ownerId), useUnits(), useNow()];
  const { zone } = usePerson(ownerId);
  const today = localDateOf(zone, now);

  function stepsOf({ date, steps }: Day): { value: string; note: string } {
    const note =
      date === today
        ? t('samples.asOf', { time: formatTime(zone, Math.min(now, steps!.until)) })
        : formatDay(date, today);
    return { value: formatReading('steps', { value: steps!.count }, units), note };
  }
  function sleepOf({ date, sleep }: Day): { value: string; note: string } {
    const { asleepMin, inBedMin } = sleep!.night!;
    const when = date === today ? t('samples.lastNight') : formatDay(date, today);
    return {
      value: formatReading('sleepStage', { value: asleepMin ?? inBedMin }, units),
      note: asleepMin ? when : t('samples.inBed', { when }),
    };
  }

  const walked = findLast(days, (day) => Boolean(day.steps));
  const slept = findLast(days, (day) => Boolean(day.sleep?.night));
  return (
    <>
      <MeasureTile type="steps" ownerId={ownerId} {...(walked && stepsOf(walked))} />
      <MeasureTile type="sleepStage" ownerId={ownerId} {...(slept && sleepOf(slept))} />
    </>
  );
};
