import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export type FileType = 'csv' | 'json' | 'pdf';

/** All lengths are in points (1/72 inch). */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface DownloadRequest {
  url: string;
  accessToken: string;
  signal: AbortSignal;
}

/** Creates files in one cache directory. Each creating function replaces `fileName` and resolves with its URI. */
export interface ExportedFiles {
  /** Streams the response to disk, so that a large export never enters JavaScript memory. */
  downloadFile: (fileName: string, request: DownloadRequest) => Promise<string>;
  printPdf: (fileName: string, html: string, page: PageLayout) => Promise<string>;
  shareFile: (uri: string, fileType: FileType) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}

const DIRECTORY_NAME = 'exports';

/** Android chooses the receiving apps by `mimeType` and iOS by `UTI`. */
const SHARING_OPTIONS: Record<FileType, { mimeType: string; UTI: string }> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

function prepareFile(fileName: string): File {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Moves a file that a library created into the directory that sign-out clears. Resolves with its new URI. */
export async function moveToExportDirectory(sourceUri: string, fileName: string): Promise<string> {
  const file = prepareFile(fileName);
  await new File(sourceUri).move(file, { overwrite: true });
  return file.uri;
}

export const exportedFiles: ExportedFiles = {
  async downloadFile(fileName, { url, accessToken, signal }) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const file = await File.downloadFileAsync(url, prepareFile(fileName), {
      headers,
      signal,
      idempotent: true,
    });
    return file.uri;
  },
  async printPdf(fileName, html, { width, height, margin }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // Only iOS reads `margins`. Android takes them from the @page rule in `html`.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android otherwise applies the system font scale, which would overflow the page.
      textZoom: 100,
    });
    return moveToExportDirectory(uri, fileName);
  },
  shareFile: (uri, fileType) => shareAsync(uri, SHARING_OPTIONS[fileType]),
  deleteAllFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    return Promise.resolve();
  },
};
