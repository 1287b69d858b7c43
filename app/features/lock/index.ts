export { LockGate } from './lock-gate';
export { LockProvider } from './lock-provider';
export { LockSwitchRow } from './lock-switch-row';
export { useHeldLinks } from './use-held-links';
