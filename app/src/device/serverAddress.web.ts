import type * as Phone from './serverAddress';

/** A browser talks to the server that served it. */
export const canChooseServer: boolean = false;
export const serverAddress: typeof Phone.serverAddress = async () => location.origin;
export const setServerAddress: typeof Phone.setServerAddress = async () => {};
