import type { DeviceServices, OutgoingFile, PhotoPick } from '../../services/device';
import { browserCardCapture } from './browserCardCapture';

const TOKENS_KEY = 'keychain';

async function download({ name, mimeType, content, encoding }: OutgoingFile): Promise<void> {
  const data = encoding === 'base64' ? `;base64,${content}` : `,${encodeURIComponent(content)}`;
  Object.assign(document.createElement('a'), {
    href: `data:${mimeType}${data}`,
    download: name,
  }).click();
}

function chooseFile(): Promise<PhotoPick> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    name: 'file',
    accept: 'image/*',
  });
  const form = document.createElement('form');
  form.append(input);
  return new Promise(resolve => {
    input.onchange = () => resolve({ outcome: 'picked', form: new FormData(form) });
    input.oncancel = () => resolve({ outcome: 'cancelled' });
    input.click();
  });
}

/** Stands in for the phone: the keychain is localStorage, and sharing a file downloads it. */
export const browserDevice: DeviceServices = {
  tokenStore: {
    read: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
    write: async tokens => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clear: async () => localStorage.removeItem(TOKENS_KEY),
  },
  files: { share: download, removeWrittenFiles: async () => {} },
  cardCapture: browserCardCapture,
  pickPhoto: chooseFile,
  hideSplash: async () => {},
};
