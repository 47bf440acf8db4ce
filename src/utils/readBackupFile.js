import { assertBackupSize, parseAppData } from '../domain/backup/jsonFormat';
import { countBase64Bytes, decodeBase64 } from './base64';

/** Resolves the validated appData of a fileTransfer.pickFile result. */
export async function readBackupFile({ byteCount, readBase64 }) {
  assertBackupSize(byteCount ?? 0);
  const base64 = await readBase64();
  // The picker reports no size for some providers.
  assertBackupSize(countBase64Bytes(base64));
  return parseAppData(decodeBase64(base64));
}
