/** Opens other apps. Each `open` method rejects when no app handles the request. */
export interface Links {
  openUrl(url: string): Promise<void>;
  /** The scheme of `url` must be declared in Info.plist and AndroidManifest.xml. */
  canOpenUrl(url: string): Promise<boolean>;
  /** Opens Forkmark's page in the system settings. */
  openSettings(): Promise<void>;
  openStorePage(): Promise<void>;
  openStoreSubscriptions(): Promise<void>;
}
