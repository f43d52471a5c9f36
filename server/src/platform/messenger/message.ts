/** `to` is an email address or an E.164 number. A text carries no subject. */
export type Message = { to: string; subject: string; text: string };

export type Send = (message: Message) => Promise<void>;

export type Messenger = {
  /** Which kinds of message really leave this machine. */
  routes: { email: boolean; text: boolean };
  /** Rejects unless the relay or gateway accepted the message. */
  send: Send;
};
