import { expect, test } from 'vitest';
import { codeForm, newcomerForm, newPasswordForm, passwordForm, serverForm } from './forms';

const complaints = (form, values) => form.safeParse(values).error?.issues.map(({ message }) => message);

test.each([
  ['', 'errors.required'],
  ['teapot', 'accounts.errors.passwordShort'],
  ['Password1!', 'accounts.errors.passwordCommon'],
  ['123456789', 'accounts.errors.passwordCommon'],
  ['aaaaaaaaa', 'accounts.errors.passwordCommon'],
  ['tea '.repeat(51), 'errors.tooLong'],
])('refuses the new password %j', (password, message) => {
  expect(complaints(newPasswordForm, { password })).toEqual([message]);
});

test('a password reads the same from any keyboard', () => {
  expect(passwordForm.parse({ password: 'cafe\u0301 au lait ' })).toEqual(
    newPasswordForm.parse({ password: 'caf\u00e9 au lait' }),
  );
});

test.each(['012345', ' 012 345 ', '012-345', '012345.', '０１２３４５'])('reads the code %j', (code) => {
  expect(codeForm.parse({ code })).toEqual({ code: '012345' });
});

test.each([false, undefined])('a newcomer whose adulthood is %s is refused', (adult) => {
  expect(complaints(newcomerForm, { name: 'Rose', adult })).toEqual(['accounts.errors.adult']);
});

test.each([
  [' Care.Example.org ', 'https://care.example.org'],
  ['https://care.example.org/app/today', 'https://care.example.org'],
  ['http://192.168.1.20:3000/', 'http://192.168.1.20:3000'],
  ['ftp://care.example.org', undefined],
  ['', undefined],
])('reads the server address %j as %s', (address, origin) => {
  expect(serverForm.safeParse({ address }).data?.address).toBe(origin);
});
