import type * as Phone from './biometrics';

/** A browser has no keychain, so it offers no lock and guards nothing. */
export const hasBiometrics: typeof Phone.hasBiometrics = async () => false;
export const keepGuarded: typeof Phone.keepGuarded = () => Promise.reject(new Error('accounts.errors.biometrics'));
export const isGuarded: typeof Phone.isGuarded = async () => false;
export const releaseGuarded: typeof Phone.releaseGuarded = async () => undefined;
export const forgetGuarded: typeof Phone.forgetGuarded = async () => undefined;
