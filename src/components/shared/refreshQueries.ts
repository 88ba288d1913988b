import type {ApiError} from '../../services/apiError';
import {showToast} from './Toast';

/** Pull to refresh: refetches `queries`, and shows a toast if one fails. */
export async function refreshQueries(
  ...queries: {refetch(): Promise<{error: ApiError | null}>}[]
): Promise<void> {
  const results = await Promise.all(queries.map(query => query.refetch()));
  const error = results.find(result => result.error)?.error;
  if (error) {
    showToast({message: error.message});
  }
}
