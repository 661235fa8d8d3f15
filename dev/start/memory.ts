// `npm run dev:memory`
import { systemClock } from '@tiedown/server/src/clock';
import { createSmtpMailer } from '@tiedown/server/src/mail/smtpMailer';

import { createMemoryDependencies, registerMemoryFeatures } from '../memory/memoryApp';
import { runDevelopment } from './runDevelopment';

await runDevelopment(async (app, config, logger) => {
  const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
  const dependencies = createMemoryDependencies({ clock: systemClock, logger, mailer });
  await registerMemoryFeatures(app, dependencies);

  return dependencies;
});
