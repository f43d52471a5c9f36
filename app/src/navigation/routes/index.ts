import type { Routes } from '../types';
import { accountsRoutes } from './accounts';
import { alertsRoutes } from './alerts';
import { briefingRoutes } from './briefing';
import { consentRoutes } from './consent';
import { dosesRoutes } from './doses';
import { importsRoutes } from './imports';
import { mealsRoutes } from './meals';
import { shellRoutes } from './shell';
import { teamRoutes } from './team';
import { watchRoutes } from './watch';
import { wellnessRoutes } from './wellness';

export const routes: Required<Routes> = {
  ...accountsRoutes,
  ...alertsRoutes,
  ...briefingRoutes,
  ...consentRoutes,
  ...dosesRoutes,
  ...importsRoutes,
  ...mealsRoutes,
  ...shellRoutes,
  ...teamRoutes,
  ...watchRoutes,
  ...wellnessRoutes,
};
