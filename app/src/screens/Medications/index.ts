export { Medications, TeamMedications } from './Medications';
