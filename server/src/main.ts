import { toInstant } from '@coached/domain/time/instant';
import closeWithGrace from 'close-with-grace';
import { createServer } from './server.ts';
import { readSettings } from './settings.ts';
import { exitWithAdvice } from './start-up-advice.ts';

const settings = readSettings(process.env);

try {
  const { http } = await createServer({ settings, clock: () => toInstant(Date.now()) });
  await http.listen({ host: settings.host, port: settings.port });
  closeWithGrace({ logger: http.log }, async ({ err }) => {
    if (err) http.log.error({ err }, 'Stopping after an uncaught error');
    await http.close();
  });
} catch (error) {
  exitWithAdvice(error, settings);
}
