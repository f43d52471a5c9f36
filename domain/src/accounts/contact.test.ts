import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contactSchema, emailSchema, phoneSchema } from './contact';

const complaint = (schema, text) => schema.safeParse(text).error?.issues.map(({ message }) => message);

test.each([
  [' Rose.Hart@Example.COM ', 'rose.hart@example.com'],
  ['Rose Hart <rose@example.com>', 'rose@example.com'],
  ["mailto:o'neil@example.com", "o'neil@example.com"],
  ['rose+care＠example.com', 'rose+care@example.com'],
  ['+1 (415) 555-0123', '+14155550123'],
  ['+1.415.555.0123', '+14155550123'],
  ['\u202a+1\u00a0415\u2011555\u20110123\u202c', '+14155550123'],
  ['tel:+14155550123', '+14155550123'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['(+44) 7700 900123', '+447700900123'],
  ['0044 7700 900123', '+447700900123'],
  ['＋４４ ７７００ ９００１２３', '+447700900123'],
])('reads %j as %s', (typed, contact) => {
  expect(contactSchema.parse(typed)).toBe(contact);
});

test.each([
  ['  ', 'errors.required'],
  ['(415) 555-0123', 'accounts.errors.phoneCountry'],
  ['07700 900123', 'accounts.errors.phoneCountry'],
  ['+1 415 555', 'accounts.errors.phone'],
  ['+1 415 555 0123 ext. 4', 'accounts.errors.phone'],
  ['rose@example', 'accounts.errors.email'],
  ['rose@example.com, sam@example.com', 'accounts.errors.email'],
  ['rose@example.com\r\nBcc: sam@example.com', 'accounts.errors.email'],
  ['Rose', 'accounts.errors.contact'],
  ['a'.repeat(321), 'errors.tooLong'],
])('refuses %j, naming the cause', (typed, message) => {
  expect(complaint(contactSchema, typed)).toEqual([message]);
});

test('a field for one kind of address refuses the other', () => {
  expect(complaint(emailSchema, '+14155550123')).toEqual(['accounts.errors.email']);
  expect(complaint(phoneSchema, 'rose@example.com')).toEqual(['accounts.errors.phone']);
});

test('the server reads what a form has already read as the same address', () => {
  const phone = fc.stringMatching(/^(\+|00)(1|33|44|49|91)[ -]?\d{3}[ -]?\d{6,8}$/);
  fc.assert(
    fc.property(fc.oneof(fc.emailAddress(), phone), (typed) => {
      const { data } = contactSchema.safeParse(typed);
      fc.pre(data !== undefined);
      expect(contactSchema.parse(data)).toBe(data);
    }),
  );
});
