import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePlatform} from '../context/PlatformProvider';
import {ApiError} from '../services/apiError';
import {downloadExportFile} from '../services/exports';
import {zExportFileName} from '../types/api/zod.gen';
import {useApi, useSyncEngine} from './useAuth';

export const EXPORT_FILE_NAMES = zExportFileName.options;

interface ExportState {
  isRunning: boolean;
  /** How many of `EXPORT_FILE_NAMES` the current run has written. */
  writtenCount: number;
  errorMessage: string | null;
  /** Writes the files and opens the share sheet. Unmounting the caller cancels it. */
  startExport(onShared: () => void): void;
}

export function useExport(): ExportState {
  const {t} = useTranslation();
  const api = useApi();
  const engine = useSyncEngine();
  const {files, share} = usePlatform();
  const [writtenCount, setWrittenCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const {mutate, isPending, error} = useMutation<void, Error>({
    async mutationFn() {
      controllerRef.current = new AbortController();
      const {signal} = controllerRef.current;
      setWrittenCount(0);
      // The server builds the files, so it needs the changes that wait in the outbox.
      await engine.flush();
      const uris: string[] = [];
      for (const fileName of EXPORT_FILE_NAMES) {
        const text = await downloadExportFile(api, fileName, signal);
        uris.push(await files.writeCacheFile(fileName, text));
        setWrittenCount(uris.length);
      }
      await share.shareFiles({uris, title: t('dataExport.shareTitle')});
    },
  });

  return {
    isRunning: isPending,
    writtenCount,
    errorMessage:
      error &&
      (error instanceof ApiError ? error.message : t('dataExport.failed')),
    startExport: onShared => mutate(undefined, {onSuccess: onShared}),
  };
}
