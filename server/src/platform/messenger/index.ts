import { createTransport } from 'nodemailer';
import type { Message, Messenger, Send } from './message';

export type { Message, Messenger } from './message';

const TIMEOUT_MS = 10_000;

export function createMessenger(env: Record<string, string | undefined>): Messenger {
  const email = env.SMTP_URL ? smtpSender(env.SMTP_URL, env.MAIL_FROM) : undefined;
  const text = env.TEXT_GATEWAY_URL ? gatewaySender(env.TEXT_GATEWAY_URL, env.TEXT_GATEWAY_TOKEN) : undefined;
  // Once either route is real this is no local trial, and codes must not reach the logs.
  const unrouted = email || text ? refuse : print;
  return {
    routes: { email: Boolean(email), text: Boolean(text) },
    send: (message) => ((message.to.includes('@') ? email : text) ?? unrouted)(message),
  };
}

function smtpSender(url: string, from: string | undefined): Send {
  if (!from) throw new Error('SMTP_URL is set, so MAIL_FROM must name the address that mail comes from.');
  const timeouts = { connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS };
  const transport = createTransport({ url, ...timeouts });
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
  };
}

function gatewaySender(url: string, token: string | undefined): Send {
  if (!URL.canParse(url)) throw new Error('TEXT_GATEWAY_URL is not a web address.');
  return async ({ to, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify({ to, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The text gateway answered ${response.status}.`);
  };
}

async function print({ to, subject, text }: Message): Promise<void> {
  console.log(`\nMessage to ${to}: ${subject}\n${text}\n`);
}

async function refuse({ to }: Message): Promise<void> {
  throw new Error(`${to.includes('@') ? 'SMTP_URL' : 'TEXT_GATEWAY_URL'} is not set, so this message has no route.`);
}
