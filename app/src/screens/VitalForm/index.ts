export { VitalForm } from './VitalForm';
