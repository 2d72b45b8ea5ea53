/** Best-effort effects: a device that lacks the capability ignores the call. */
export interface Device {
  readonly appVersion: string;
  playHapticImpact(): void;
  setScreenAwake(isAwake: boolean): void;
  hideSplashScreen(): void;
  /** Opens the app's page in the system settings, where permissions are granted. */
  openSystemSettings(): void;
}
