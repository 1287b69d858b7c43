/** `unprotected`: the device has neither biometrics nor a passcode. */
export type AuthenticationResult = 'confirmed' | 'refused' | 'unprotected';

export interface Biometrics {
  /** Asks for a face or fingerprint, falling back to the device's passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Present where the system takes the app switcher's snapshot before a cover can be drawn. */
  setScreenCaptureBlocked?(isBlocked: boolean): Promise<void>;
}
