import { describe, expect, it } from 'vitest';
import { bundle, contentsOf, outcomeOf } from '../testing/fixtures';
import { readFhir } from './entries';

const patient = { resourceType: 'Patient', id: 'p', name: [{ given: ['Wilhelmina'], family: 'Oak' }] };
const asthma = { resourceType: 'Condition', id: 'c', code: { text: 'Asthma' }, onsetDateTime: '2015' };
const observation = (category) => ({
  resourceType: 'Observation',
  id: category,
  category: [{ coding: [{ code: category }] }],
  code: {
    coding: [
      { system: 'urn:local', display: 'HB1' },
      { system: 'http://loinc.org', display: 'Hemoglobin A1c' },
    ],
  },
  effectiveDateTime: '2020-01-31T23:30:00-08:00',
  valueQuantity: { value: 7.5, unit: '%' },
});
const order = (reference, contained?) => ({
  resourceType: 'MedicationRequest',
  id: reference,
  medicationReference: { reference },
  contained,
});
const medication = (id, text) => ({ resourceType: 'Medication', id, code: { text } });

describe('FHIR', () => {
  it("maps each kind, oldest first, keeping the provider's date and its precision", () => {
    const { entries, preview } = contentsOf(
      bundle(
        observation('laboratory'),
        observation('survey'),
        asthma,
        { resourceType: 'Encounter', id: 'e', type: [{ text: 'Check-up' }], period: { start: '2016-04' } },
        { resourceType: 'Immunization', id: 'i', vaccineCode: { text: 'MMR' }, occurrenceString: 'as a child' },
        { resourceType: 'OperationOutcome' },
      ),
    );
    expect(entries).toMatchObject([
      { kind: 'condition', title: 'Asthma', date: '2015', sourceId: 'Condition/c' },
      { kind: 'encounter', title: 'Check-up', date: '2016-04' },
      { kind: 'lab', title: 'Hemoglobin A1c', date: '2020-01-31', detail: '7.5 %' },
      { kind: 'immunization', title: 'MMR', date: null },
    ]);
    expect(preview).toMatchObject({ from: '2015', to: '2020-01-31', counts: { lab: 1 } });
  });

  it('finds a medicine that is contained or on another page', () => {
    const pages = [
      bundle(order('#m', [medication('m', 'Warfarin')]), order('https://example.org/R4/Medication/m')),
      bundle(medication('m', 'Digoxin')),
    ];
    expect(readFhir(pages.map((page) => JSON.parse(page))).entries.map(({ title }) => title)).toEqual([
      'Warfarin',
      'Digoxin',
    ]);
  });

  it('leaves out repeats, and what was refuted or entered in error', () => {
    const refuted = { ...asthma, id: 'r', verificationStatus: { coding: [{ code: 'refuted' }] } };
    const mistaken = { ...observation('laboratory'), status: 'entered-in-error' };
    expect(contentsOf(bundle(asthma, asthma, refuted, mistaken)).entries).toHaveLength(1);
  });

  it("shows the patient's name in the preview only", () => {
    const named = {
      ...asthma,
      subject: { display: 'Wilhelmina Oak' },
      text: { div: 'Wilhelmina' },
      contained: [patient],
    };
    const { entries, preview } = contentsOf(bundle(patient, named));
    expect(preview.patientName).toBe('Wilhelmina Oak');
    expect(JSON.stringify(entries)).not.toContain('Wilhelmina');
  });

  it("refuses to mix two people's records", () => {
    expect(outcomeOf(bundle(patient, { ...patient, id: 'q' }, asthma))).toMatchObject({ code: 'manyPatients' });
  });

  it('names a field that is not valid', () => {
    expect(outcomeOf(bundle({ ...asthma, onsetDateTime: '03/04/2015' }))).toMatchObject({
      code: 'badValue',
      value: 'Condition.onsetDateTime',
    });
  });
});
