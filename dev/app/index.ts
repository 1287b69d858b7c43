import { registerRootComponent } from 'expo';
import { createApp } from '../../app/create-app';
import { createDependencies } from '../../app/dependencies';

registerRootComponent(createApp(createDependencies()));
