export { MedicineForm } from './MedicineForm';
