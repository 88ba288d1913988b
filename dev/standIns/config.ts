import type {AppConfig} from '../../src/config';

/** The development server serves both the API and the pages of shared links. */
export function createDevConfig(apiUrl: string): AppConfig {
  return {
    apiUrl,
    publicUrl: apiUrl,
    mapboxToken: null,
    supportEmail: 'support@example.com',
  };
}
