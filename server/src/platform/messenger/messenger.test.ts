import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createMessenger } from './index';

const mail = { to: 'rose@example.com', subject: 'Your code', text: 'It is 123456.' };
const sms = { ...mail, to: '+14155550123' };

async function startRelay() {
  const received = [];
  const relay = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) => done(address.startsWith('nobody') ? new Error('No mailbox') : null),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      done();
    },
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => relay.close(resolve)));
  const SMTP_URL = `smtp://app:p%40ss@127.0.0.1:${relay.server.address().port}`;
  return { received, env: { SMTP_URL, MAIL_FROM: 'Care <care@example.org>' } };
}

async function startGateway(answer = (response) => response.end()) {
  const received = [];
  const gateway = createServer(async (request, response) => {
    received.push({ method: request.method, authorization: request.headers.authorization, body: await json(request) });
    answer(response);
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());
  const TEXT_GATEWAY_URL = `http://127.0.0.1:${gateway.address().port}/send`;
  return { received, env: { TEXT_GATEWAY_URL, TEXT_GATEWAY_TOKEN: 'secret' } };
}

afterEach(() => vi.restoreAllMocks());

test('mail goes to the relay and texts go to the gateway', async () => {
  const [relay, gateway] = [await startRelay(), await startGateway()];
  const messenger = createMessenger({ ...relay.env, ...gateway.env });

  await messenger.send(mail);
  await messenger.send(sms);

  expect(messenger.routes).toEqual({ email: true, text: true });
  expect(relay.received).toEqual([
    { to: [mail.to], source: expect.stringMatching(/From: Care <care@example.org>.*Subject: Your code.*123456/s) },
  ]);
  expect(gateway.received).toEqual([
    { method: 'POST', authorization: 'Bearer secret', body: { to: sms.to, text: sms.text } },
  ]);
});

test('a line break in a name cannot add a header', async () => {
  const relay = await startRelay();

  await createMessenger(relay.env).send({ ...mail, subject: 'Rose\r\nBcc: sam@example.com' });

  expect(relay.received[0].to).toEqual([mail.to]);
  expect(relay.received[0].source).not.toMatch(/^Bcc:/m);
});

test('rejects what the relay refuses', async () => {
  const { env } = await startRelay();
  const wrongPassword = { ...env, SMTP_URL: env.SMTP_URL.replace('p%40ss', 'guess') };

  await expect(createMessenger(env).send({ ...mail, to: 'nobody@example.com' })).rejects.toThrow('No mailbox');
  await expect(createMessenger(wrongPassword).send(mail)).rejects.toThrow('Wrong password');
});

test('rejects what the gateway refuses', async () => {
  const { env } = await startGateway((response) => response.writeHead(503).end());

  await expect(createMessenger(env).send(sms)).rejects.toThrow('answered 503');
});

test('gives up on a gateway that never answers', async () => {
  const patience = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(patience.signal);
  const { env } = await startGateway(() => patience.abort(new Error('Out of time')));

  await expect(createMessenger(env).send(sms)).rejects.toThrow('Out of time');
});

test('prints messages only when no route at all is set', async () => {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  const mailOnly = createMessenger((await startRelay()).env);

  await expect(mailOnly.send(sms)).rejects.toThrow('TEXT_GATEWAY_URL is not set');
  expect(log).not.toHaveBeenCalled();

  await createMessenger({}).send(sms);
  expect(createMessenger({}).routes).toEqual({ email: false, text: false });
  expect(log).toHaveBeenCalledExactlyOnceWith(expect.stringMatching(/\+14155550123.*123456/s));
});

test('names a setting that is missing or wrong', () => {
  expect(() => createMessenger({ SMTP_URL: 'smtp://127.0.0.1' })).toThrow('MAIL_FROM');
  expect(() => createMessenger({ TEXT_GATEWAY_URL: 'gateway' })).toThrow('TEXT_GATEWAY_URL');
});
