export interface AppConfig {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  /** The origin of shared links (`/l/…`) and friend invitations (`/u/…`). */
  publicUrl: string;
  /** Null only in development, where the map has a stand-in. */
  mapboxToken: string | null;
  supportEmail: string;
}
