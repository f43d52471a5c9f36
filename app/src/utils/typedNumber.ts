const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;
const FRACTION_GLYPH = /[¼-¾⅐-⅞]/;
// One and a half in Paris and fifteen hundred in London: a guess could be a thousandfold dose.
const AMBIGUOUS_COMMA = /^-?[1-9]\d{0,2},\d{3}$/;

/** Reads "2", ".5", "0,5", "½" or "1 1/2". Nothing typed is `undefined`, and anything unclear is `NaN`. */
export function readTypedNumber(typed: string): number | undefined {
  const text = typed.replace(FRACTION_GLYPH, ' $&').normalize('NFKC').trim();
  if (text === '') return undefined;
  if (DECIMAL.test(text) && !AMBIGUOUS_COMMA.test(text)) return Number(text.replace(',', '.'));
  const [, whole = 0, numerator, denominator] = FRACTION.exec(text) ?? [];
  return Number(whole) + Number(numerator) / Number(denominator);
}
