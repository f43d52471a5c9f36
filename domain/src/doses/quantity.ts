import { round } from 'lodash-es';

const GLYPHS: Record<string, string> = { 0.25: '¼', 0.333: '⅓', 0.5: '½', 0.667: '⅔', 0.75: '¾' };

/** Part tablets as glyphs, since a decimal point is easy to overlook: "0.5" read as 5. */
export function formatQuantity(quantity: number): string {
  const whole = Math.floor(quantity);
  const glyph = GLYPHS[round(quantity - whole, 3)];
  return glyph ? `${whole || ''}${glyph}` : String(round(quantity, 3));
}
