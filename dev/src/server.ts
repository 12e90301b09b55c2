import { toInstant } from '@coached/domain/time/instant';
import { createServer } from '@coached/server/server';
import { mountDemoSignIn } from './accounts/sign-in.ts';
import { DATABASE_URL } from './databases.ts';
import { loadDemo } from './demo/demo.ts';
import { startMailbox } from './mail/mailbox.ts';
import { mountMailPanel } from './mail/panel.ts';
import { createFakePushSender } from './notifications/fake-sender.ts';
import { mountPushPanel } from './notifications/panel.ts';
import { mountDevPage } from './page.ts';
import { localSettings } from './settings.ts';

const mailbox = await startMailbox();
const pushSender = createFakePushSender();
const { PUBLIC_URL = '' } = process.env;
const settings = localSettings({ ...process.env, DATABASE_URL, PUBLIC_URL, SMTP_URL: mailbox.url });

const server = await createServer({
  settings: { ...settings, webRoot: null },
  clock: () => toInstant(Date.now()),
  pushSender,
});
await loadDemo(server.services, new Intl.DateTimeFormat().resolvedOptions().timeZone);
mountDevPage(server.http, [
  // One panel for each stand-in.
  mountDemoSignIn(server),
  mountMailPanel(server.http, mailbox),
  mountPushPanel(server.http, pushSender),
]);
await server.http.listen({ host: '127.0.0.1', port: settings.port });
