export interface AppSwitcher {
  /** Hides or shows the app's preview. On Android, hiding it also blocks screenshots. */
  setPreviewHidden: (isHidden: boolean) => Promise<void>;
}
