import type { CodeDelivery } from '../../src/lib/domain/types/accounts';
import type { Settings } from './settings';

// Each well below the 15 seconds after which the app gives up.
const TIMEOUTS = {
  connectionTimeout: 5000,
  greetingTimeout: 5000,
  socketTimeout: 8000,
  dnsTimeout: 4000,
};

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer extends CodeDelivery {
  send(mail: Mail): Promise<void>;
}

export function createMailer({ smtp }: Settings, print: (line: string) => void): Mailer {
  if (!smtp) {
    return {
      delivery: 'console',
      send: async mail => print(`Mail to ${mail.to}: ${mail.text.split('\n')[0]}`),
    };
  }
  return {
    delivery: 'email',
    send: async mail => {
      // Loaded on first use, since most servers send a handful of mails in their life.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({ url: smtp.url, ...TIMEOUTS });
      await transport.sendMail({ ...mail, from: smtp.from, to: { name: '', address: mail.to } });
    },
  };
}
