import { dayIn } from '@coached/domain/time/day';
import { type Clock, toInstant } from '@coached/domain/time/instant';
import { createServer } from '@coached/server/server';
import { mountDemoSignIn } from './accounts/sign-in.ts';
import { DATABASE_URL } from './databases.ts';
import { loadDemo } from './demo/demo.ts';
import { mountHealthPanel } from './devices/health/panel.ts';
import { mountProviderPanel } from './devices/providers/panel.ts';
import { startProviders } from './devices/providers/start.ts';
import { mountWatchPanel } from './devices/watch/panel.ts';
import { startMailbox } from './mail/mailbox.ts';
import { mountMailPanel } from './mail/panel.ts';
import { createFakePushSender } from './notifications/fake-sender.ts';
import { mountPushPanel } from './notifications/panel.ts';
import { mountDevPage } from './page.ts';
import { localSettings } from './settings.ts';

const mailbox = await startMailbox();
const pushSender = createFakePushSender();
const { PUBLIC_URL = '' } = process.env;
const clock: Clock = () => toInstant(Date.now());
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
const providers = await startProviders(PUBLIC_URL, clock, timeZone);
const settings = localSettings({
  ...process.env,
  ...providers.environment,
  DATABASE_URL,
  PUBLIC_URL,
  SMTP_URL: mailbox.url,
});

const server = await createServer({
  settings: { ...settings, webRoot: null },
  clock,
  pushSender,
});
await loadDemo(server.services, timeZone);
mountDevPage(server.http, [
  // One panel for each stand-in.
  mountDemoSignIn(server),
  mountWatchPanel(server.http, clock),
  mountHealthPanel(server.http, clock, timeZone),
  mountProviderPanel(server.http, providers, () => dayIn(timeZone, clock())),
  mountMailPanel(server.http, mailbox),
  mountPushPanel(server.http, pushSender),
]);
await server.http.listen({ host: '127.0.0.1', port: settings.port });
