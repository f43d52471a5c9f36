export { MedicineDetail } from './MedicineDetail';
