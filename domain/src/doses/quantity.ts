import { round } from 'lodash-es';
import { z } from 'zod';

const GLYPHS: Record<string, string> = { '¼': '1/4', '⅓': '1/3', '½': '1/2', '⅔': '2/3', '¾': '3/4' };
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Only proper fractions: "11/2" is more likely one and a half than five and a half.
const FRACTION = /^(?:(\d+)\s+)?([1-9])\s*[/⁄]\s*([2-9])$/;
// A thousand to some readers and one to others.
const AMBIGUOUS = /^[1-9]\d{0,2}(,\d{3}|\.000)$/;

function numberIn(text: string): number | undefined {
  if (DECIMAL.test(text)) return Number(text.replace(',', '.'));
  const [, whole = 0, top, bottom] = FRACTION.exec(text) ?? [];
  return Number(top) < Number(bottom) ? Number(whole) + Number(top) / Number(bottom) : undefined;
}

/** A number as people type it: `2`, `.5`, `0,5`, `½`, `1/2` or `1 1/2`. */
export const typedNumberSchema = z
  .string()
  .transform((text) => text.replace(/[¼⅓½⅔¾]/g, (glyph) => ` ${GLYPHS[glyph]}`).trim())
  .refine((text) => text !== '', { message: 'errors.required', abort: true })
  .refine((text) => !AMBIGUOUS.test(text), { message: 'doses.errors.ambiguous', abort: true })
  .refine((text) => numberIn(text) !== undefined, 'doses.errors.number')
  .transform((text) => round(numberIn(text)!, 3));

/** Halves and quarters as glyphs, since a decimal point is easy to overlook: "0.5" read as 5. */
export function formatQuantity(quantity: number): string {
  const whole = Math.floor(quantity);
  const glyph = Object.keys(GLYPHS).find((each) => round(numberIn(GLYPHS[each]!)!, 3) === round(quantity - whole, 3));
  return glyph ? `${whole || ''}${glyph}` : String(round(quantity, 3));
}
