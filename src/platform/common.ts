export type Unsubscribe = () => void;

export interface Position {
  lat: number;
  lng: number;
}

/** Translated text that Android shows before its permission dialog. iOS shows the Info.plist string. */
export interface PermissionRationale {
  title: string;
  message: string;
  continueLabel: string;
}
