import { registerRootComponent } from 'expo';
import { createApp } from '../../app/create-app';
import { createDependencies } from '../../app/dependencies';
import { createLocalBilling } from './local-billing';

const dependencies = createDependencies();

registerRootComponent(
  createApp({ ...dependencies, billing: createLocalBilling(dependencies) }),
);
