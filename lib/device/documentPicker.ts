import { getDocumentAsync } from 'expo-document-picker';
import { moveToExportDirectory } from './exportedFiles';

export interface PickedDocument {
  name: string;
  /** Undefined when the file provider does not report it. */
  byteCount: number | undefined;
  /** The value for FormData. React Native streams a `uri` part from disk. */
  formPart: Blob | { uri: string; name: string; type: string };
}

/** Resolves with null when the user cancels. */
export type PickDocument = () => Promise<PickedDocument | null>;

const PICKED_FILE_NAME = 'picked-document';

export const pickDocument: PickDocument = async () => {
  // Providers label CSV files with many MIME types, so a `type` filter would hide valid files.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const uri = await moveToExportDirectory(asset.uri, PICKED_FILE_NAME);
  return {
    name: asset.name,
    byteCount: asset.size,
    formPart: { uri, name: asset.name, type: 'application/octet-stream' },
  };
};
