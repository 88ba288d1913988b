import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {usePlatform} from '../context/PlatformProvider';
import {i18n} from '../i18n';
import {ApiError} from '../services/apiError';
import {
  confirmImport,
  discardImport,
  fetchImport,
  fetchUnfinishedImports,
  uploadImportFile,
} from '../services/imports';
import {snapshotDefinitions} from '../sync/registry';
import {getSnapshotQueryKey} from '../sync/snapshotCache';
import type {RowDecision} from '../types/api';
import {useApi} from './useAuth';

const MAX_FILE_MEGABYTES = 20;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const POLL_INTERVAL_MS = 700;
const IMPORTS_QUERY_KEY = ['imports'];
const UNFINISHED_QUERY_KEY = [...IMPORTS_QUERY_KEY, 'unfinished'];

export function useUnfinishedImports({isEnabled}: {isEnabled: boolean}) {
  const api = useApi();
  return useQuery({
    queryKey: UNFINISHED_QUERY_KEY,
    queryFn: () => fetchUnfinishedImports(api),
    enabled: isEnabled,
  });
}

/** Polls while the import is being processed. */
export function useImport(importId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...IMPORTS_QUERY_KEY, importId],
    queryFn: () => fetchImport(api, importId),
    refetchInterval: query =>
      query.state.data?.status === 'processing' &&
      query.state.error?.status !== 404 &&
      POLL_INTERVAL_MS,
    // A cached review would show groups and a selection that are out of date.
    gcTime: 0,
  });
}

/** Picks a file and uploads it. Resolves to null if the user picks none. */
export function useStartImport() {
  const api = useApi();
  const {files} = usePlatform();
  return useMutation({
    async mutationFn() {
      const file = await files.pickDocument().catch(() => {
        throw new ApiError(
          'unreadable_file',
          i18n.t('imports.start.unreadable'),
        );
      });
      if ((file?.sizeBytes ?? 0) > MAX_FILE_BYTES) {
        throw new ApiError(
          'too_large',
          i18n.t('imports.start.tooLarge', {limit: MAX_FILE_MEGABYTES}),
        );
      }
      return file && uploadImportFile(api, file);
    },
  });
}

export function useConfirmImport(importId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (rows: RowDecision[]) => confirmImport(api, importId, rows),
    // Also after an error: a lost response may belong to a confirmation that succeeded.
    onSettled() {
      for (const definition of snapshotDefinitions) {
        void queryClient.invalidateQueries({
          queryKey: getSnapshotQueryKey(definition),
        });
      }
      return queryClient.invalidateQueries({queryKey: IMPORTS_QUERY_KEY});
    },
  });
}

export function useDiscardImport(importId: string) {
  const api = useApi();
  return useMutation({mutationFn: () => discardImport(api, importId)});
}
