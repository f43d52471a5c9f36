import { describe, expect, it } from 'vitest';
import { buildList } from './buildList';
import { readProducts } from './readProducts';

// The ids in these rows are made up.
const RXTERMS = 'RXCUI|RXN_DOSE_FORM|FULL_GENERIC_NAME|BRAND_NAME|DISPLAY_NAME|SUPPRESS_FOR|IS_RETIRED|SXDG_RXCUI';
const FDA =
  'PRODUCTNDC|PRODUCTTYPENAME|PROPRIETARYNAME|PROPRIETARYNAMESUFFIX|NONPROPRIETARYNAME|DOSAGEFORMNAME|ROUTENAME|MARKETINGCATEGORYNAME|SUBSTANCENAME';
const WARFARIN = '0001-001|HUMAN PRESCRIPTION DRUG|WARFARIN SODIUM||warfarin sodium|TABLET|ORAL|ANDA|WARFARIN SODIUM';

const rxTerms = (...rows) => Buffer.from([RXTERMS, ...rows].join('\n'));
const fda = (...rows) => Buffer.from([FDA, ...rows, ''].join('\r\n').replaceAll('|', '\t'), 'latin1');
const listOf = (file, additions = []) => buildList(readProducts(file), additions);

describe('RxTerms', () => {
  it('lists brands and generics under their own RXCUI, without retired or suppressed rows', () => {
    const toprol = 'Extended Release Oral Tablet|24 HR metoprolol succinate 50 MG Extended Release Oral Tablet';
    const file = rxTerms(
      `1|${toprol}|TOPROL|TOPROL XR (Oral Pill)|||91`,
      `2|${toprol}||Metoprolol XR (Oral Pill)|||92`,
      '3|Oral Tablet|rofecoxib 25 MG Oral Tablet||Rofecoxib (Oral Pill)||TRUE|93',
      '4|Oral Tablet|cisapride 10 MG Oral Tablet||Cisapride (Oral Pill)|1||94',
    );
    expect(listOf(file)).toEqual([
      ['Metoprolol Succinate ER', '', 'rxcui:2', 2],
      ['Toprol XR', 'metoprolol succinate', 'rxcui:1', 1],
    ]);
  });

  it.each([
    ['amlodipine 5 MG / valsartan 160 MG Oral Tablet', 'amlodipine / valsartan'],
    ['NDA020503 200 ACTUAT albuterol 0.09 MG/ACTUAT Metered Dose Inhaler', 'albuterol'],
    ['3 ML insulin glargine 100 UNT/ML Pen Injector', 'insulin glargine'],
    ['polyethylene glycol 3350 17000 MG Powder for Oral Solution', 'polyethylene glycol 3350'],
    [
      '{21 (ethinyl estradiol 0.03 MG / levonorgestrel 0.15 MG Oral Tablet) / 7 (inert ingredients 1 MG Oral Tablet) } Pack',
      'ethinyl estradiol / levonorgestrel',
    ],
  ])('reads the ingredients of %s', (fullName, generic) => {
    expect(readProducts(rxTerms(`1||${fullName}||Name (Route)|||`))[0].generic).toBe(generic);
  });
});

describe('FDA product.txt', () => {
  it('merges makers, and lets no misspelling become a name', () => {
    const misspelt = '0002-002|HUMAN PRESCRIPTION DRUG|Warfrin Sodium||warfrin sodium|TABLET|ORAL|ANDA|WARFARIN SODIUM';
    expect(listOf(fda(WARFARIN, misspelt))).toEqual([['Warfarin Sodium', '', 'ndc:0001-001', 2]]);
  });

  it('reads Latin-1 and stray quotes', () => {
    const row = '0003-003|HUMAN PRESCRIPTION DRUG|"Crémex®|XL|urea|CREAM|TOPICAL|NDA|UREA';
    expect(listOf(fda(row))).toContainEqual(['Crémex XL', 'urea', 'ndc:0003-003', 1]);
  });

  it('leaves out cosmetics and homeopathy', () => {
    const file = fda(
      WARFARIN,
      '0004-004|HUMAN OTC DRUG|Glow||octinoxate|LOTION|TOPICAL|OTC MONOGRAPH FINAL|OCTINOXATE',
      '0005-005|HUMAN OTC DRUG|Calm||arnica|PELLET|ORAL|UNAPPROVED HOMEOPATHIC|ARNICA',
    );
    expect(listOf(file).map(([name]) => name)).toEqual(['Warfarin Sodium']);
  });
});

it('adds only missing names, and gives them no id', () => {
  expect(listOf(fda(WARFARIN), [['Coumadin', 'warfarin sodium']])).toEqual([
    ['Coumadin', 'warfarin sodium', '', 10],
    ['Warfarin Sodium', '', 'ndc:0001-001', 1],
  ]);
});

it.each([
  ['another kind of file', Buffer.from('a,b\n1,2'), /not the header/],
  ['no rows', fda(), /no medicines/],
  ['a cut-off row', fda(WARFARIN, '0002-002|HUMAN'), /line 3/],
  ['an id that a spreadsheet changed', fda(WARFARIN.replace('0001-001', 'Jan-01')), /Line 2: "Jan-01"/],
])('refuses %s', (_, file, cause) => {
  expect(() => readProducts(file)).toThrow(cause);
});
