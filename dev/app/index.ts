import { registerRootComponent } from 'expo';
import { createApp } from '../../app/create-app';
import { createDependencies } from '../../app/dependencies';
import { dialogBiometrics } from './dialog-biometrics';
import { createLocalBilling } from './local-billing';

const dependencies = createDependencies();

registerRootComponent(
  createApp({
    ...dependencies,
    billing: createLocalBilling(dependencies),
    biometrics: dependencies.biometrics ?? dialogBiometrics,
  }),
);
