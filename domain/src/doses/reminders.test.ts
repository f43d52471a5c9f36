import { describe, expect, it } from 'vitest';
import { planReminders } from '.';
import { Cabinet, dateIn, march } from './testing';

describe('the reminder plan', () => {
  it('keeps the soonest 64 of twelve doses a day, grouped by slot', () => {
    const times = ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];
    const cabinet = new Cabinet({ times });
    cabinet.add({ name: 'Metformin', times });
    const plan = planReminders(cabinet.medicines, march('07:00'), 64);
    expect(plan).toHaveLength(64);
    expect(plan[0]).toEqual({ at: march('09:00'), count: 2 });
    expect(plan.at(-1)).toEqual({ at: march('18:00', 12), count: 2 });
  });

  it('ends with the course', () => {
    const plan = planReminders(new Cabinet({ endDate: dateIn(3) }).medicines, march('07:00'), 5);
    expect(plan.map(({ at }) => at)).toEqual([march('08:00'), march('08:00', 3)]);
  });

  it('rings again after a pause, and never for an as-needed medicine', () => {
    const cabinet = new Cabinet({ pause: { from: dateIn(2), to: dateIn(13) } });
    cabinet.add({ name: 'Paracetamol', frequency: { type: 'asNeeded' } });
    expect(planReminders(cabinet.medicines, march('07:00'), 1)).toMatchObject([{ at: march('08:00', 14), count: 1 }]);
  });
});
