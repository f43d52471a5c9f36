import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readBundledList } from './list';
import { createDrugSearch, searchDrugs } from './search';

const names = (query) => searchDrugs(query).map((match) => match.name);

describe('searching the bundled list', () => {
  it.each([
    ['LISINOPRIL', 'Lisinopril'],
    ['atorva', 'Atorvastatin Calcium'],
    ['eliquis', 'Eliquis (apixaban)'],
    ['Eliquis (apixaban)', 'Eliquis (apixaban)'],
    ['warfrin', 'Warfarin Sodium'],
    ['lisinorpil', 'Lisinopril'],
    ['atorvsat', 'Atorvastatin Calcium'],
    ['metformin HCl 500mg tablets', 'Metformin Hydrochloride'],
    ['metformin xr', 'Metformin Hydrochloride ER'],
    ['metoprolol succinate', 'Metoprolol Succinate ER'],
    ['metoprolol tartrate 25', 'Metoprolol Tartrate'],
    ['hctz/lisinopril 12.5-20 mg', 'Lisinopril and Hydrochlorothiazide'],
    ['b-12', 'Vitamin B12 (cyanocobalamin)'],
    ['vitamin d', 'Vitamin D'],
    ['soma', 'Soma (carisoprodol)'],
  ])('puts the right medicine first for "%s"', (query, expected) => {
    expect(names(query)[0]).toBe(expected);
  });

  it('offers brands after the generic', () => {
    expect(names('apixaban').slice(0, 2)).toEqual(['Apixaban', 'Eliquis (apixaban)']);
  });

  it.each([
    ['hydroxyzine', /hydralazine/i],
    ['prednisone', /prednisolone/i],
    ['celexa', /celebrex/i],
  ])('offers no look-alike for "%s"', (query, lookAlike) => {
    expect(names(query)).not.toHaveLength(0);
    expect(names(query).join()).not.toMatch(lookAlike);
  });

  it.each(['', ' ', 'a', '.*', '20 mg', 'zzzzqq', 'sunscreen', 'aspirin '.repeat(30)])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchDrugs(query)).toEqual([]);
    },
  );

  it('gives a label id only to names from the official files', () => {
    expect(searchDrugs('lipitor')[0].labelId).toMatch(/^ndc:\d+-\d+$/);
    expect(searchDrugs('mounjaro')).toEqual([{ name: 'Mounjaro (tirzepatide)' }]);
  });

  it('ranks a one-word name above every other word', () => {
    const oneWord = readBundledList()
      .map(([name]) => name)
      .filter((name) => /^[a-z]{3,}$/i.test(name));
    fc.assert(
      fc.property(fc.constantFrom(...oneWord), (name) => {
        expect(names(name)[0].toLowerCase()).toContain(name.toLowerCase());
      }),
    );
  });

  it('answers any text with at most ten matches', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary' }), (query) => searchDrugs(query).length <= 10));
  });
});

it('never corrects a listed name to a more common one', () => {
  const search = createDrugSearch([
    ['Lotrel', '', '', 900],
    ['Lutrel', '', '', 1],
  ]);
  expect(search('lutrel')).toEqual([{ name: 'Lutrel' }]);
  expect(search('latrel')).toEqual([{ name: 'Lotrel' }, { name: 'Lutrel' }]);
});
