import { createTransport, type SendMailOptions } from 'nodemailer';
import { z } from 'zod';

import { integerSetting, readOptionalSettings, type Env } from '../../platform/settings';

const shape = {
  SMTP_HOST: z.string(),
  SMTP_PORT: integerSetting(1, 65_535).default(587),
  /** `tls` from the first byte, which is the default on port 465, or else a required `starttls`. */
  SMTP_SECURITY: z.enum(['starttls', 'tls', 'none']).optional(),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  MAIL_FROM: z.email('must be one email address, without a name'),
};

const TIMEOUT_MS = 20_000;

interface Message extends Pick<SendMailOptions, 'attachments' | 'messageId'> {
  senderName: string;
  to: string;
  replyTo: string | null;
  subject: string;
  text: string;
  html: string;
  /** Must unsubscribe on a POST (RFC 8058). */
  unsubscribeUrl: string | null;
}

const refusalSchema = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  responseCode: z.int().min(500),
});

/** Null unless the operator has named an SMTP server. */
export function createMail(env: Env) {
  const settings = readOptionalSettings(shape, env, ['SMTP_HOST', 'SMTP_USER', 'MAIL_FROM']);
  if (!settings) return null;
  const { SMTP_PORT: port, SMTP_USER: user, MAIL_FROM: address } = settings;
  const security = settings.SMTP_SECURITY ?? (port === 465 ? 'tls' : 'starttls');
  const transport = createTransport({
    host: settings.SMTP_HOST,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: user ? { user, pass: settings.SMTP_PASSWORD } : undefined,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    /** False when the server refuses this message for good. Throws when a later try may work. */
    async send({ senderName, replyTo, unsubscribeUrl, ...message }: Message) {
      try {
        await transport.sendMail({
          ...message,
          from: { name: senderName, address },
          replyTo: replyTo ?? undefined,
          headers: {
            'Auto-Submitted': 'auto-generated',
            ...(unsubscribeUrl && {
              'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
              'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
            }),
          },
        });
        return true;
      } catch (error) {
        if (refusalSchema.safeParse(error).success) return false;
        throw error;
      }
    },

    async check() {
      await transport.verify().catch((error: Error) => {
        throw new Error(
          `${error.message.trim()}. Check SMTP_HOST, SMTP_PORT, SMTP_SECURITY, SMTP_USER and SMTP_PASSWORD.`,
        );
      });
    },
  };
}
