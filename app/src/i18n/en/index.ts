import { accounts } from './accounts';
import { alerts } from './alerts';
import { briefing } from './briefing';
import { common } from './common';
import { consent } from './consent';
import { doses } from './doses';
import { errors } from './errors';
import { imports } from './imports';
import { meals } from './meals';
import { samples } from './samples';
import { shell } from './shell';
import { team } from './team';
import { watch } from './watch';
import { wellness } from './wellness';

export const en = {
  accounts,
  alerts,
  briefing,
  common,
  consent,
  doses,
  errors,
  imports,
  meals,
  samples,
  shell,
  team,
  watch,
  wellness,
};
