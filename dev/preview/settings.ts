export interface PreviewSettings {
  apiUrl: string;
  showDevPanel: boolean;
}

declare global {
  interface Window {
    /** Set by index.html, unless an end-to-end test has set it first. */
    previewSettings: PreviewSettings;
  }
}
