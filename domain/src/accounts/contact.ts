import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

const MAX_TYPED = 320;

/** Address books wrap what they copy in invisible direction marks, and some keyboards type full-width signs. */
const typedSchema = z
  .string('errors.required')
  .max(MAX_TYPED, { error: 'errors.tooLong', abort: true })
  .overwrite((text) => text.normalize('NFKC').replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ''))
  .trim()
  .min(1, 'errors.required');

function toEmail(text: string, context: z.RefinementCtx): string {
  const email = (/<(.+)>$/.exec(text)?.[1] ?? text).toLowerCase().replace(/^mailto:/, '');
  return z.regexes.email.test(email) ? email : refuse(context, 'accounts.errors.email');
}

/** The country is never guessed: a wrong guess would send a code or an invite to a stranger. */
function toPhone(text: string, context: z.RefinementCtx): string {
  const dialled = text.replace(/^(tel:)?\(?/i, '').replace(/^00/, '+');
  if (/^\d[^a-z]*$/i.test(dialled)) return refuse(context, 'accounts.errors.phoneCountry');
  const phone = parsePhoneNumberFromString(dialled, { extract: false });
  return phone?.isPossible() && !phone.ext ? phone.number : refuse(context, 'accounts.errors.phone');
}

function toContact(text: string, context: z.RefinementCtx): string {
  if (isEmail(text)) return toEmail(text, context);
  return /^(tel:)?[+(\d]/i.test(text) ? toPhone(text, context) : refuse(context, 'accounts.errors.contact');
}

function refuse(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export const isEmail = (contact: string): boolean => contact.includes('@');

/** An email address as people type it, in lower case. */
export const emailSchema = typedSchema.transform(toEmail);

/** A phone number as people type it, in E.164. */
export const phoneSchema = typedSchema.transform(toPhone);

/** Either of the two. */
export const contactSchema = typedSchema.transform(toContact);
