import { Medications, TeamMedications } from '../../screens/Medications';
import { MedicineDetail } from '../../screens/MedicineDetail';
import { MedicineForm } from '../../screens/MedicineForm';
import type { Routes } from '../types';

declare global {
  interface RouteParams {
    Medications: undefined;
    TeamMedications: { ownerId: string };
    MedicineForm: { id?: string } | undefined;
    MedicineDetail: { id: string; ownerId?: string };
  }
}

export const dosesRoutes = {
  Medications: { screen: Medications, path: 'meds' },
  TeamMedications: { screen: TeamMedications, path: 'meds/of/:ownerId' },
  MedicineForm: { screen: MedicineForm, path: 'meds/edit/:id?' },
  MedicineDetail: { screen: MedicineDetail, path: 'meds/medicine/:id' },
} satisfies Routes;
