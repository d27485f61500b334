import { isLoopback } from './loopback';

export interface Mail {
  donorId: string;
  to: string;
  subject: string;
  text: string;
}

/** Send from a job, so that a failure is tried again. */
export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Removes whatever copies of a donor's mail this server keeps. */
  forget(donorId: string): Promise<void>;
}

/** Built from the URL's parts alone, so that no query in it can turn verification off. */
export function smtpOptions(smtpUrl: string): object {
  const url = new URL(smtpUrl);
  const secure = url.protocol === 'smtps:';
  const local = isLoopback(url.hostname);
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: !local,
    ignoreTLS: local,
    tls: { minVersion: 'TLSv1.2', rejectUnauthorized: true },
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 15_000,
  };
}

export async function smtpMailer(smtpUrl: string, from: string | undefined): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport(smtpOptions(smtpUrl));
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
    forget: () => Promise.resolve(),
  };
}
