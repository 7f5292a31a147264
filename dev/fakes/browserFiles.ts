import type { PickDocument } from '@/lib/device/documentPicker';
import type { ExportedFiles } from '@/lib/device/exportedFiles';

const fileNamesByUrl = new Map<string, string>();

function storeFile(fileName: string, content: BlobPart): Promise<string> {
  const url = URL.createObjectURL(new Blob([content]));
  fileNamesByUrl.set(url, fileName);
  return Promise.resolve(url);
}

/** Sharing is a download. A page cannot create a PDF, so the preview downloads the HTML that the phone prints. */
export const browserExportedFiles: ExportedFiles = {
  async downloadFile(fileName, { url, accessToken, signal }) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` }, signal });
    if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
    return storeFile(fileName, await response.blob());
  },
  printPdf: (fileName, html) => storeFile(`${fileName}.html`, html),
  shareFile(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: fileNamesByUrl.get(uri) }).click();
    return Promise.resolve();
  },
  deleteAllFiles() {
    for (const url of fileNamesByUrl.keys()) URL.revokeObjectURL(url);
    fileNamesByUrl.clear();
    return Promise.resolve();
  },
};

export const pickBrowserDocument: PickDocument = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, byteCount: file.size, formPart: file } : null);
    });
    input.click();
  });
