import type { Biometrics } from '../../app/platform/biometrics/biometrics';

/** Lets a developer try the lock in a browser: OK stands for a recognised face. */
export const dialogBiometrics: Biometrics = {
  authenticate: (promptMessage) =>
    Promise.resolve(
      window.confirm(`Biometria simulada: ${promptMessage}`)
        ? 'confirmed'
        : 'refused',
    ),
};
