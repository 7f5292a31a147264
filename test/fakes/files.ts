import type { PickDocument } from '@/lib/device/documentPicker';
import type { DownloadRequest, ExportedFiles, FileType, PageLayout } from '@/lib/device/exportedFiles';

const resolveUri = (fileName: string) => Promise.resolve(`file:///exports/${fileName}`);

export function createFakeExportedFiles() {
  return {
    downloadFile: jest.fn((fileName: string, _request: DownloadRequest) => resolveUri(fileName)),
    printPdf: jest.fn((fileName: string, _html: string, _page: PageLayout) => resolveUri(fileName)),
    shareFile: jest.fn((_uri: string, _fileType: FileType) => Promise.resolve()),
    deleteAllFiles: jest.fn(() => Promise.resolve()),
  } satisfies ExportedFiles;
}

/** Cancels until a test sets another result. */
export function createFakeDocumentPicker() {
  return jest.fn<ReturnType<PickDocument>, []>(() => Promise.resolve(null));
}
