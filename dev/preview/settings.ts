export interface PreviewSettings {
  apiUrl: string;
  showDevPanel: boolean;
  /** Replaces the version in package.json. */
  appVersion?: string;
}

declare global {
  interface Window {
    /** Set by index.html, unless an end-to-end test has set it first. */
    previewSettings: PreviewSettings;
  }
}
