import { create } from 'zustand';

import { App } from '@/App';
import { NativeTextContext } from '@/components/Text';
import { applyLanguage } from '@/locales';

import { createPhone, type PreviewPhone } from './createPhone';
import { createBrowserServices } from './device/createBrowserServices';
import { createMemoryDatabases } from './device/createMemoryDatabases';
import { setPhotoSubject } from './device/drawnCamera';
import { deleteBrowserFiles } from './device/openBrowserFileStore';
import { ScalableText, ScalableTextInput } from './device/ScalableText';

const TEXT_VIEW = { NativeText: ScalableText, NativeTextInput: ScalableTextInput };

const useMountedPhone = create<{ phone?: PreviewPhone }>(() => ({}));

export function PhoneRoot() {
  const { phone } = useMountedPhone();
  if (!phone) return null;

  return (
    <NativeTextContext value={TEXT_VIEW}>
      <App {...phone} />
    </NativeTextContext>
  );
}

function mountApp(phone: PreviewPhone): void {
  useMountedPhone.setState({ phone });
}

async function stopApp(phone: PreviewPhone): Promise<void> {
  useMountedPhone.setState({ phone: undefined });
  await phone.stopProcess();
}

/** Starts a new process on the same databases, files, token, permissions and network state. */
async function restartApp(phone: PreviewPhone): Promise<void> {
  await stopApp(phone);
  window.phone = createPhone(phone.services);
  mountApp(window.phone);
}

/** Replaces `phone` with an empty one, which is not mounted. A page load takes seconds longer. */
async function erasePhone(phone: PreviewPhone): Promise<void> {
  const stopping = stopApp(phone);
  // The process does not stop while a request or a write is stalled.
  phone.services.setNetworkState('offline');
  phone.services.setStorageState('available');
  await stopping;

  localStorage.clear();
  setPhotoSubject('front');
  await Promise.all([deleteBrowserFiles(), applyLanguage(null)]);

  const { apiUrl } = phone.services;
  window.phone = createPhone(await createBrowserServices(apiUrl, createMemoryDatabases()));
}

export const appLifecycle = { mountApp, restartApp, erasePhone };
