import type { ManualType } from '@hct/domain/samples';
import type { Charted } from '../../briefing/measures';
import { Briefing } from '../../screens/Briefing';
import { Devices } from '../../screens/Devices';
import { VitalDetail } from '../../screens/VitalDetail';
import { VitalForm } from '../../screens/VitalForm';
import { Vitals } from '../../screens/Vitals';
import type { Routes } from '../types';

declare global {
  interface RouteParams {
    Briefing: { ownerId?: string } | undefined;
    Devices: undefined;
    Vitals: { ownerId?: string } | undefined;
    VitalDetail: { type: Charted; ownerId?: string };
    VitalForm: { type?: ManualType } | undefined;
  }
}

export const briefingRoutes = {
  Briefing: { screen: Briefing, path: 'briefing' },
  Devices: { screen: Devices, path: 'devices' },
  Vitals: { screen: Vitals, path: 'vitals' },
  VitalDetail: { screen: VitalDetail, path: 'vitals/chart/:type' },
  VitalForm: { screen: VitalForm, path: 'vitals/add' },
} satisfies Routes;
