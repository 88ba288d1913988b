import type {ExportFileName} from '../types/api';
import type {ApiClient} from './apiClient';

// A large account's JSON file has tens of megabytes, which outlasts the usual timeout.
const DOWNLOAD_TIMEOUT_MS = 120_000;
const BYTE_ORDER_MARK = '\uFEFF';

export async function downloadExportFile(
  api: ApiClient,
  fileName: ExportFileName,
  signal: AbortSignal,
): Promise<string> {
  const response = await api.request({
    url: '/export',
    params: {file: fileName},
    signal,
    timeout: DOWNLOAD_TIMEOUT_MS,
    // The file stays text. Only an error body is parsed.
    transformResponse: (body, _headers, status) =>
      status === 200 ? body : JSON.parse(body),
  });
  const text = String(response.data);
  // Decoding the response can drop the mark, without which Excel misreads UTF-8.
  return fileName.endsWith('.csv') && !text.startsWith(BYTE_ORDER_MARK)
    ? BYTE_ORDER_MARK + text
    : text;
}
