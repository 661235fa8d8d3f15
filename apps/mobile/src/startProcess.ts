import type { Services } from '@/device/services';
import { restoreLanguage } from '@/locales/languagePreference';
import { buildNotification } from '@/notifications/buildNotification';
import { createSession } from '@/session/createSession';
import { startTracking } from '@/tracking/startTracking';

/**
 * Starts what runs with or without a React tree. An entry point calls it once, at module scope,
 * because the system can launch the app in the background.
 */
export function startProcess(services: Services) {
  const session = createSession(services);
  const detachTracking = startTracking(services, session);
  restoreLanguage(services.preferences).catch(services.reportError);

  const stopNotifications = services.pushChannel.onMessage((message) => {
    services.notifications.show(buildNotification(message)).catch(services.reportError);
  });

  async function stopProcess() {
    stopNotifications();
    await detachTracking();
    await session.close();
  }

  return { session, stopProcess };
}
