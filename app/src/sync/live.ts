import { SOCKET_PING_INTERVAL, type ServerEvent } from '@hct/domain/sync';
import { AppState } from 'react-native';
import { onNetworkChange } from '../device/network';
import { serverAddress } from '../device/serverAddress';
import { currentTokens } from './client';
import { backoff, syncNow } from './exchange';

type Handler = (event: ServerEvent) => void;

const SILENCE_LIMIT = 2.5 * SOCKET_PING_INTERVAL;
const SYNC_ON: ServerEvent['type'][] = ['ready', 'changed', 'membershipChanged'];

const handlers = new Set<Handler>();

export function onServerEvent(handler: Handler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** Keeps the socket open and the copy fresh until the returned function is called. */
export async function stayLive(): Promise<() => void> {
  const url = `${(await serverAddress()).replace(/^http/, 'ws')}/ws`;
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(delay: number, next: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(next, delay);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = undefined;
  }

  function reconnectLater(): void {
    hangUp();
    // The sync renews an expired token, or finds that the session has ended.
    void syncNow();
    after(backoff(failures++), connect);
  }

  function connect(): void {
    const opened = (socket = new WebSocket(url));
    after(SILENCE_LIMIT, reconnectLater);
    opened.onopen = () => opened.send(JSON.stringify({ token: currentTokens()?.accessToken }));
    opened.onclose = reconnectLater;
    opened.onmessage = ({ data }) => {
      const event: ServerEvent = JSON.parse(data);
      failures = 0;
      after(SILENCE_LIMIT, reconnectLater);
      if (SYNC_ON.includes(event.type)) void syncNow();
      handlers.forEach((handler) => handler(event));
    };
  }

  function wake(): void {
    void syncNow();
    if (!socket) connect();
  }

  wake();
  const stopWatchingNetwork = onNetworkChange(wake);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
  return () => {
    stopWatchingNetwork();
    foreground.remove();
    hangUp();
  };
}
