import { buildZone, switchZone, type Zone } from '@hct/domain/time';
import { memoize } from 'lodash-es';
import type { ZoneHistory } from './schema';

export const zoneNamed: (name: string) => Zone = memoize(
  (name: string) => buildZone(name),
  (name) => name.toLowerCase(),
);

export const zoneFrom = ([first, ...moves]: ZoneHistory): Zone =>
  moves.reduce((zone, { name, since }) => switchZone(zone, zoneNamed(name), since), zoneNamed(first!.name));
