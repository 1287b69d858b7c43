export interface Haptics {
  /** An object was picked up. */
  playImpact(): void;
  /** The choice under the finger changed. */
  playSelection(): void;
}
