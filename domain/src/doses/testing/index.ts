import { buildZone, instantOf } from '../../time';
import { dosesOn, medicinesOf, skippedEvent, supplyOf, takenEvent } from '..';
import type { DoseEvent, DoseRecords, MedicationFields, Regimen, StockChange } from '..';

export const NEW_YORK = buildZone('America/New_York');
export const OWNER = 'owner';
export const CARER = 'carer';

/** A New York time in March 2027, on the 2nd unless a day is given. */
export const march = (time: string, day = 2) => instantOf(NEW_YORK, dateIn(day), time);
export const dateIn = (day: number) => `2027-03-${String(day).padStart(2, '0')}`;

/** One tablet daily at 08:00, early window 30, supply 10. */
export const usualMedicine: MedicationFields = {
  name: 'Lisinopril',
  dose: '10 mg',
  unit: 'tablet',
  quantity: 1,
  frequency: { type: 'daily' },
  times: ['08:00'],
  earlyWindowMin: 30,
  startDate: dateIn(1),
  supply: 10,
  refillAt: 2,
  addedAt: march('00:00', 1),
};

/** One owner's records, with short ways to add to them and read them. */
export class Cabinet {
  records: { [Kind in keyof DoseRecords]: DoseRecords[Kind][number][] } = {
    medication: [],
    medicationChange: [],
    doseEvent: [],
    stockChange: [],
    supplyBalance: [],
  };
  zone = NEW_YORK;
  private ids = 0;

  constructor(fields: Partial<MedicationFields> = {}) {
    this.add(fields);
  }

  private logged<Fields>(fields: Fields, loggedBy = OWNER) {
    return { ...fields, id: `r${this.ids++}`, ownerId: OWNER, loggedBy, receivedAt: Infinity };
  }

  get medicines() {
    return medicinesOf(this.records, this.zone);
  }

  get medicine() {
    return this.medicines[0]!;
  }

  add(fields: Partial<MedicationFields>) {
    this.records.medication.push(this.logged({ ...usualMedicine, ...fields }));
  }

  edit(at: number, set: Partial<Regimen>, from: string | null = null) {
    this.records.medicationChange.push(this.logged({ medicationId: 'r0', at, from, set }));
  }

  log(event: DoseEvent, by = OWNER) {
    const record = this.logged(event, by);
    this.records.doseEvent.push(record);
    return record;
  }

  stock(action: StockChange['action'], amount: number, at: number) {
    this.records.stockChange.push(this.logged({ medicationId: 'r0', action, amount, at }));
  }

  doses(now: number, day = 2) {
    return dosesOn(this.medicines, dateIn(day), now);
  }

  dose(now: number, day = 2) {
    return this.doses(now, day)[0]!;
  }

  take(at: number, { by = OWNER, day = 2, index = 0 } = {}) {
    return this.log(takenEvent(this.doses(at, day)[index]!, at), by);
  }

  skip(at: number, by = OWNER) {
    return this.log(skippedEvent(this.dose(at), at), by);
  }

  supply(now = march('23:00')) {
    return supplyOf(this.medicine, now)!;
  }
}
