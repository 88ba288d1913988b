import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import isLowerVersion from 'semver/functions/lt';

import {usePlatform} from '../context/PlatformProvider';
import {ApiClient} from '../services/apiClient';
import type {ApiError} from '../services/apiError';
import {deviceStorage} from '../sync/deviceStorage';
import {getServerConfigQueryOptions} from '../sync/serverConfig';

export interface RequiredUpdateState {
  /** By the last version received; false if there has been none. */
  isUpdateRequired: boolean;
  isChecking: boolean;
  /** The failure of the latest check. */
  error: ApiError | null;
  checkAgain(): void;
}

/** Fetches the server's configuration on mount, foregrounding and reconnection. */
export function useRequiredUpdate(): RequiredUpdateState {
  const {appVersion, config} = usePlatform();
  const api = useMemo(() => new ApiClient(config.apiUrl), [config.apiUrl]);
  const {data, error, isFetching, refetch} = useQuery(
    getServerConfigQueryOptions(api, deviceStorage),
  );
  return {
    isUpdateRequired:
      data !== undefined &&
      isLowerVersion(appVersion, data.minSupportedVersion),
    isChecking: isFetching,
    error,
    checkAgain: () => {
      void refetch();
    },
  };
}
