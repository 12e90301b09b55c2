import { type Clock, toInstant } from '@coached/domain/time/instant';
import closeWithGrace from 'close-with-grace';
import { createPushSender } from './notifications/real-sender.ts';
import { createServer } from './server.ts';
import { readSettings } from './settings.ts';
import { exitWithAdvice } from './start-up-advice.ts';

const DRAIN_MS = 25_000;

const settings = readSettings(process.env);
const clock: Clock = () => toInstant(Date.now());

try {
  const pushSender = createPushSender(settings, clock);
  const { http } = await createServer({ settings, clock, pushSender });
  await http.listen({ host: settings.host, port: settings.port });
  closeWithGrace({ logger: http.log, delay: DRAIN_MS }, async ({ err }) => {
    if (err) http.log.error({ err }, 'Stopping after an uncaught error');
    await http.close();
    await pushSender[Symbol.asyncDispose]();
  });
} catch (error) {
  exitWithAdvice(error, settings);
}
