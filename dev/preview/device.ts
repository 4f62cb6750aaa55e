import type { Device } from '@/device/device';
import { pickers } from '@/device/native/pickers';
import { createSignInSheet } from '@/device/native/sign-in-sheet';
import { storage } from '@/device/native/storage';
import { system } from '@/device/native/system';
import type { Network } from '@/device/network';
import type { SecureStorage } from '@/device/storage';

import { pollForPushes, type ShownPush } from '../stand-ins/scripted-push';

import { previewBookletViews } from './booklets';
import { databases } from './databases';
import { files } from './files';
import { web } from './web';

const secureStorage: SecureStorage = {
  read: storage.getItem,
  write: storage.setItem,
  remove: key => storage.multiRemove([key]),
};

const network: Network = {
  read: async () => ({ connected: navigator.onLine, wifi: true }),
  onChange(listener) {
    window.ononline = window.onoffline = () => network.read().then(listener);
    return () => (window.ononline = window.onoffline = null);
  },
};

function showBanner({ title, message, tap }: ShownPush): void {
  const banner = document.body.appendChild(document.createElement('button'));
  banner.textContent = `${title}: ${message}`;
  banner.style.cssText =
    'position: fixed; inset: 8px 8px auto; padding: 16px; font: 15px system-ui';
  banner.onclick = () => {
    banner.remove();
    tap();
  };
  setTimeout(() => banner.remove(), 8_000);
}

/** The real adapters where their libraries work in a browser, and stand-ins for the rest. */
export function createPreviewDevice(): Device {
  return {
    storage,
    secureStorage,
    files,
    databases,
    network,
    pickers,
    web,
    push: pollForPushes(showBanner),
    signInSheet: createSignInSheet(`${location.origin}/signed-in`),
    system: {
      ...system,
      isScreenReaderOn: async () => false,
      shareText: async text => alert(text),
    },
    bookletViews: previewBookletViews,
  };
}
