import { FORMS, RELEASES, wordsOf } from '@hct/server/drugs/words';
import type { Format, Row } from './product';

const columns = [
  'PRODUCTNDC',
  'PRODUCTTYPENAME',
  'PROPRIETARYNAME',
  'PROPRIETARYNAMESUFFIX',
  'NONPROPRIETARYNAME',
  'DOSAGEFORMNAME',
  'ROUTENAME',
  'MARKETINGCATEGORYNAME',
  'SUBSTANCENAME',
] as const;
type Column = (typeof columns)[number];

const APPROVED = /^(A?NDA|BLA)/i;
const MEDICINAL_ROUTE = /^(ORAL|OPHTHALMIC|NASAL|RECTAL|VAGINAL|AURICULAR|RESPIRATORY)[^;]*$/i;
const TOILETRY_FORM = /MOUTHWASH|RINSE|PASTE|DENTIFRICE|KIT/i;
const SKIN_MEDICINE = /hydrocortisone|lidocaine|benzoyl|azole\b|tolnaftate|bacitracin|capsaicin|permethrin|trolamine/i;

/** The directory also lists sunscreens, soaps, toothpaste, allergen extracts and homeopathy. */
function isMedicine(row: Row<Column>): boolean {
  if (
    /\b(SUNSCREEN|SPF)/i.test(tradeNameOf(row)) ||
    /HOMEOPATHIC/i.test(row.MARKETINGCATEGORYNAME) ||
    /ALLERGENIC/i.test(row.PRODUCTTYPENAME)
  ) {
    return false;
  }
  return (
    !isOverTheCounter(row) ||
    APPROVED.test(row.MARKETINGCATEGORYNAME) ||
    SKIN_MEDICINE.test(row.SUBSTANCENAME) ||
    (MEDICINAL_ROUTE.test(row.ROUTENAME) && !TOILETRY_FORM.test(row.DOSAGEFORMNAME))
  );
}

function tradeNameOf(row: Row<Column>): string {
  return `${row.PROPRIETARYNAME} ${row.PROPRIETARYNAMESUFFIX}`;
}

function isOverTheCounter(row: Row<Column>): boolean {
  return /OTC/i.test(row.PRODUCTTYPENAME);
}

/**
 * Makers type the generic name freely, with slips and dose forms, while FDA controls the substance
 * names but spells out every hydrate. So the maker's name stands if it uses only FDA's words.
 */
function genericName(row: Row<Column>, substanceWords: Set<string>): string {
  const typed = row.NONPROPRIETARYNAME;
  const isClean =
    !/%|\d\s*mg/i.test(typed) &&
    wordsOf(typed).every((word) => substanceWords.has(word) && !FORMS.has(word) && !RELEASES.has(word));
  if (isClean || !row.SUBSTANCENAME) {
    return typed.replace(/\s+(kit|tablets?)\b.*/i, '');
  }
  return [...new Set(row.SUBSTANCENAME.split(/\s*;\s*/))].join(', ');
}

/** `product.txt` of FDA's National Drug Code Directory. */
export const fdaFormat: Format<Column> = {
  delimiter: '\t',
  encoding: 'latin1',
  columns,
  id: { column: 'PRODUCTNDC', pattern: /^\d{4,6}-\w{3,4}$/ },
  toProducts(rows) {
    const medicines = rows.filter(isMedicine);
    const substanceWords = new Set(medicines.flatMap((row) => wordsOf(row.SUBSTANCENAME)));
    return medicines.map((row) => ({
      tradeName: tradeNameOf(row),
      generic: genericName(row, substanceWords),
      labelId: `ndc:${row.PRODUCTNDC}`,
      extendedRelease: /^(TABLET|CAPSULE).*EXTENDED RELEASE/i.test(row.DOSAGEFORMNAME),
      overTheCounter: isOverTheCounter(row),
    }));
  },
};
