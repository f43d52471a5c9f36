const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;
const FRACTION_GLYPH = /[¼-¾⅐-⅞]/;
const WIDE_GLYPH = /[！-～]/g;
// "1,500" is one and a half in Paris and fifteen hundred in London: a guess could be a thousandfold dose.
const MAY_BE_THOUSANDS = /^-?[1-9]\d{0,2}(,\d{3}|\.000)$/;

/** Reads "2", ".5", "0,5", "½" or "1 1/2". Nothing typed is `undefined`, and anything unclear is `NaN`. */
export function readTypedNumber(typed: string): number | undefined {
  const text = typed
    .replace(FRACTION_GLYPH, (glyph) => ` ${glyph.normalize('NFKC')}`)
    .replace(WIDE_GLYPH, (glyph) => glyph.normalize('NFKC'))
    .trim();
  if (text === '') return undefined;
  if (DECIMAL.test(text) && !MAY_BE_THOUSANDS.test(text)) return Number(text.replace(',', '.'));
  const [, whole = 0, numerator, denominator] = FRACTION.exec(text) ?? [];
  const part = Number(numerator) / Number(denominator);
  // "11/2" is likelier a slip for "1 1/2" than five and a half.
  return part < 1 ? Number(whole) + part : NaN;
}
