export { VitalDetail } from './VitalDetail';
