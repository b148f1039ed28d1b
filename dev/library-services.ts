import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFiles, LibraryServices } from '@application/services/library-services';
import { createFailure, createSuccess } from '@domain/result';
import { deviceBrowser } from '@infrastructure/library/device-browser';
import { deviceWakeLock } from '@infrastructure/library/device-wake-lock';

/** Stands in for the system share sheet. */
function showSharedText(text: string): void {
  const dialog = document.createElement('dialog');
  const content = document.createElement('pre');
  const closeButton = document.createElement('button');
  dialog.ariaLabel = 'Shared text';
  dialog.style.cssText = 'border: 0; border-radius: 16px';
  dialog.onclose = () => dialog.remove();
  content.textContent = text;
  content.style.cssText = 'white-space: pre-wrap; font: 14px/1.4 system-ui';
  closeButton.textContent = 'Close shared text';
  closeButton.onclick = () => dialog.close();
  dialog.append(closeButton, content);
  document.body.append(dialog);
  dialog.showModal();
}

/** Back up downloads the file, and Restore opens the browser's file dialog. */
const browserBackupFiles: BackupFiles = {
  async shareFile({ name, text }, maxBytes) {
    const blob = new Blob([text], { type: 'application/json' });
    if (blob.size > maxBytes) return createFailure('file-too-large');
    Object.assign(document.createElement('a'), {
      download: name,
      href: URL.createObjectURL(blob),
    }).click();
    return createSuccess(null);
  },
  async pickFileText(maxBytes) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return createFailure('cancelled');
    return file.size > maxBytes
      ? createFailure('file-too-large')
      : createSuccess(await file.text());
  },
};

export function createDevLibraryServices(): LibraryServices {
  return {
    backupFiles: browserBackupFiles,
    textSharer: { shareText: async ({ text }) => showSharedText(text) },
    browser: deviceBrowser,
    wakeLock: deviceWakeLock,
  };
}
