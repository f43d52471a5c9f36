import { SECOND } from '@hct/domain/time';
import { z } from 'zod';
import type { Services } from '../platform/feature';
import { SIGNED_OUT_CLOSE_CODE } from '../platform/sockets';

const GREETING_TIMEOUT = 10 * SECOND;
const greetingSchema = z.object({ token: z.string() });

/** The token comes as the first message, because addresses end up in proxies' logs. */
export function mountSocket({ api, tokens, sockets }: Services): void {
  api.get('/ws', { websocket: true, config: { auth: 'none' } }, (socket) => {
    const refuse = (): void => socket.close(SIGNED_OUT_CLOSE_CODE);
    const silence = setTimeout(refuse, GREETING_TIMEOUT).unref();
    const admit = async (message: string): Promise<void> => {
      clearTimeout(silence);
      const bearer = await tokens.verify(greetingSchema.parse(JSON.parse(message)).token);
      if (bearer.scope !== 'full') refuse();
      else if (socket.readyState === socket.OPEN) sockets.add(bearer, socket);
    };
    socket.once('message', (message) => admit(String(message)).catch(refuse));
  });
}
