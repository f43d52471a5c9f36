import { describe, expect, it } from 'vitest';
import { planReminders } from '.';
import { Cabinet, dateIn, march } from './testing';

describe('the reminder plan', () => {
  it('keeps the soonest 64 of twelve doses a day, grouped by slot, and marks the last', () => {
    const times = ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];
    const cabinet = new Cabinet({ times });
    cabinet.add({ name: 'Metformin', times });
    const plan = planReminders(cabinet.medicines, march('07:00'), 64);
    expect(plan).toHaveLength(64);
    expect(plan[0]).toEqual({ at: march('09:00'), count: 2, lastOfPlan: false });
    expect(plan.filter(({ lastOfPlan }) => lastOfPlan)).toEqual([
      { at: march('18:00', 12), count: 2, lastOfPlan: true },
    ]);
  });

  it('ends with the course, without asking to open the app', () => {
    const plan = planReminders(new Cabinet({ endDate: dateIn(3) }).medicines, march('07:00'), 2);
    expect(plan.map(({ lastOfPlan }) => lastOfPlan)).toEqual([false, false]);
  });

  it('rings again after a pause, and never for an as-needed medicine', () => {
    const cabinet = new Cabinet({ pause: { from: dateIn(2), to: dateIn(13) } });
    cabinet.add({ name: 'Paracetamol', frequency: { type: 'asNeeded' } });
    expect(planReminders(cabinet.medicines, march('07:00'), 1)).toMatchObject([{ at: march('08:00', 14), count: 1 }]);
  });
});
