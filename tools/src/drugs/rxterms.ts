import type { Format } from './product';

const columns = [
  'RXCUI',
  'RXN_DOSE_FORM',
  'FULL_GENERIC_NAME',
  'BRAND_NAME',
  'DISPLAY_NAME',
  'SUPPRESS_FOR',
  'IS_RETIRED',
] as const;

/** What may precede the ingredients: "24 HR", "3 ML", "NDA020503 200 ACTUAT". */
const QUANTITY = /\b(?:A?NDA\d+|[\d.]+ (?:HR|DAY|ML|MG|ACTUAT)) (?=[\da-z])/g;
const INGREDIENT = /(?:^|\/ |\()([a-zA-Z][^/(){}]*?) [\d.]+ [A-Z%]/g;

function ingredientsOf(fullName: string): string {
  const names = [...fullName.replace(QUANTITY, '').matchAll(INGREDIENT)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => name !== 'inert ingredients').join(' / ');
}

/** `RxTermsYYYYMM.txt` of the National Library of Medicine. */
export const rxTermsFormat: Format<(typeof columns)[number]> = {
  delimiter: '|',
  encoding: 'utf8',
  columns,
  id: { column: 'RXCUI', pattern: /^\d+$/ },
  toProducts: (rows) =>
    rows
      .filter((row) => !row.IS_RETIRED && !row.SUPPRESS_FOR)
      .map((row) => {
        const displayName = row.DISPLAY_NAME.replace(/\s*\([^()]*\)$/, '');
        const generic = ingredientsOf(row.FULL_GENERIC_NAME) || displayName;
        return {
          tradeName: row.BRAND_NAME ? displayName : generic,
          generic,
          labelId: `rxcui:${row.RXCUI}`,
          extendedRelease: /Extended Release/i.test(row.RXN_DOSE_FORM),
          overTheCounter: false,
        };
      }),
};
