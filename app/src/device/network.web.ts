import type * as Phone from './network';

const EVENTS = ['online', 'offline'];

export const onNetworkChange: typeof Phone.onNetworkChange = (listener) => {
  EVENTS.forEach((name) => window.addEventListener(name, listener));
  return () => EVENTS.forEach((name) => window.removeEventListener(name, listener));
};
