export interface System {
  appVersion: string;
  createUuid(): string;
  /** The phone's preferred language, as a BCP 47 tag. */
  getLanguageTag(): string;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}
