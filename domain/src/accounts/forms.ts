import { z } from 'zod';
import { personNameSchema } from '../people/account';
import { contactSchema, emailSchema, phoneSchema } from './contact';

export const CODE_LENGTH = 6;

const FIRST_GUESSES = [
  /^(passw[o0]rd|qwerty(uiop)?|iloveyou|letmein|welcome|abc(defgh)?|0?1234567)[\d!]*$/i,
  /^(.)\1+$/,
];

/** Keyboards differ in how they compose accents, and add a space after a word that they complete. */
const passwordSchema = z
  .string('errors.required')
  .max(200, { error: 'errors.tooLong', abort: true })
  .normalize('NFKC')
  .trim()
  .min(1, { error: 'errors.required', abort: true });

const newPasswordSchema = passwordSchema
  .min(8, { error: 'accounts.errors.passwordShort', abort: true })
  .refine((password) => !FIRST_GUESSES.some((guess) => guess.test(password)), 'accounts.errors.passwordCommon');

const codeSchema = z
  .string('errors.required')
  .max(40, { error: 'accounts.errors.codeShape', abort: true })
  .overwrite((code) => code.normalize('NFKC').replace(/[\s.-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'accounts.errors.codeShape');

/** What every new account states. */
export const newcomerForm = z.object({
  name: personNameSchema,
  adult: z.boolean('accounts.errors.adult').refine(Boolean, 'accounts.errors.adult'),
});

/** A bare host name means HTTPS. Whatever follows the host, as in a pasted link, is dropped. */
export const serverForm = z.object({
  address: z
    .string()
    .trim()
    .toLowerCase()
    .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`).split('/', 3).join('/'))
    .regex(/^https?:\/\/[a-z\d.-]+(:\d{1,5})?$/, 'accounts.errors.serverAddress'),
});

export const codeForm = z.object({ code: codeSchema });
export const emailForm = z.object({ email: emailSchema });
export const phoneForm = z.object({ phone: phoneSchema });
export const addressForm = z.object({ contact: contactSchema });
export const passwordForm = z.object({ password: passwordSchema });
export const newPasswordForm = z.object({ password: newPasswordSchema });
export const signInForm = emailForm.extend(passwordForm.shape);
export const signUpForm = newcomerForm.extend(emailForm.shape).extend(newPasswordForm.shape);
export const resetForm = codeForm.extend(newPasswordForm.shape);
