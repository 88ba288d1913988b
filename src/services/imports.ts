import type {PickedDocument} from '../platform';
import type {
  ImportResponse,
  ImportResult,
  ImportSummary,
  RowDecision,
} from '../types/api';
import {
  zImportResponse,
  zImportResult,
  zImportSummary,
  zImportSummaryCollection,
} from '../types/api/zod.gen';
import type {ApiClient} from './apiClient';
import {ignoreNotFound} from './apiError';

/** For calls that carry a 20 MB file or 10,000 rows. */
const BULK_TIMEOUT_MS = 180_000;

export function uploadImportFile(
  api: ApiClient,
  file: PickedDocument,
): Promise<ImportSummary> {
  const form = new FormData();
  file.appendToForm(form, 'file');
  return api.fetchJson(zImportSummary, {
    method: 'POST',
    url: '/imports',
    data: form,
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: BULK_TIMEOUT_MS,
  });
}

export async function fetchUnfinishedImports(
  api: ApiClient,
): Promise<ImportSummary[]> {
  return (await api.fetchJson(zImportSummaryCollection, {url: '/imports'}))
    .items;
}

export function fetchImport(
  api: ApiClient,
  importId: string,
): Promise<ImportResponse> {
  return api.fetchJson(zImportResponse, {
    url: `/imports/${importId}`,
    timeout: BULK_TIMEOUT_MS,
  });
}

export function confirmImport(
  api: ApiClient,
  importId: string,
  rows: RowDecision[],
): Promise<ImportResult> {
  return api.fetchJson(zImportResult, {
    method: 'POST',
    url: `/imports/${importId}/confirm`,
    data: {rows},
    timeout: BULK_TIMEOUT_MS,
  });
}

export async function discardImport(
  api: ApiClient,
  importId: string,
): Promise<void> {
  await api
    .request({method: 'DELETE', url: `/imports/${importId}`})
    .catch(ignoreNotFound);
}
