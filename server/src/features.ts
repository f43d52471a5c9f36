import { accounts } from './accounts';
import { alerts } from './alerts';
import { billing } from './billing';
import { briefing } from './briefing';
import { consent } from './consent';
import { doses } from './doses';
import { drugs } from './drugs';
import { imports } from './imports';
import { meals } from './meals';
import { people } from './people';
import { records } from './records';
import { samples } from './samples';
import { teams } from './teams';
import { watch } from './watch';
import { wellness } from './wellness';
import type { Feature } from './platform/feature';

export const features: Feature[] = [
  accounts,
  alerts,
  billing,
  briefing,
  consent,
  doses,
  drugs,
  imports,
  meals,
  people,
  records,
  samples,
  teams,
  watch,
  wellness,
];
