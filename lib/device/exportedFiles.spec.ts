import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pickDocument } from './documentPicker';
import { exportedFiles } from './exportedFiles';

const PAGE_LAYOUT = { width: 595, height: 842, margin: 32 };
const mockFileUris = new Set<string>();

jest.mock('expo-file-system', () => {
  class MockPath {
    static downloadFileAsync = jest.fn((_url: string, file: MockPath) => Promise.resolve(file));
    uri: string;
    exists = true;
    create = jest.fn();
    constructor(...parts: (string | MockPath)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    move(destination: MockPath) {
      mockFileUris.delete(this.uri);
      return Promise.resolve(mockFileUris.add(destination.uri));
    }
    delete() {
      for (const uri of mockFileUris) if (uri.startsWith(this.uri)) mockFileUris.delete(uri);
    }
  }
  return { Directory: MockPath, File: MockPath, Paths: { cache: 'file:///cache' } };
});
jest.mock('expo-print', () => ({
  printToFileAsync() {
    mockFileUris.add('file:///cache/Print/1.pdf');
    return Promise.resolve({ uri: 'file:///cache/Print/1.pdf' });
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => mockFileUris.clear());

describe('exportedFiles', () => {
  it('keeps a printed PDF only in the export directory', async () => {
    await exportedFiles.printPdf('report.pdf', '<p></p>', PAGE_LAYOUT);

    expect([...mockFileUris]).toEqual(['file:///cache/exports/report.pdf']);
  });

  it('deletes every file', async () => {
    await exportedFiles.printPdf('report.pdf', '<p></p>', PAGE_LAYOUT);

    await exportedFiles.deleteAllFiles();

    expect(mockFileUris.size).toBe(0);
  });

  it('downloads with the bearer token and replaces an earlier file', async () => {
    const { signal } = new AbortController();

    await exportedFiles.downloadFile('data.csv', {
      url: 'https://api.test/export',
      accessToken: 'token',
      signal,
    });

    expect(File.downloadFileAsync).toHaveBeenCalledWith(
      'https://api.test/export',
      expect.objectContaining({ uri: 'file:///cache/exports/data.csv' }),
      { headers: { Authorization: 'Bearer token' }, signal, idempotent: true },
    );
  });

  it('shares with the file type that each platform reads', async () => {
    await exportedFiles.shareFile('file:///report.pdf', 'pdf');

    expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });
});

describe('pickDocument', () => {
  it('uploads from the export directory under the original name', async () => {
    const asset = { uri: 'file:///cache/DocumentPicker/1.csv', name: 'My export.csv', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    const document = await pickDocument();

    expect(document?.formPart).toMatchObject({
      uri: 'file:///cache/exports/picked-document',
      name: 'My export.csv',
    });
  });

  it('resolves with null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await pickDocument()).toBeNull();
  });
});
