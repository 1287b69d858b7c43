import { registerRootComponent } from 'expo';
import { createApp } from './create-app';
import { createDependencies } from './dependencies';

registerRootComponent(createApp(createDependencies()));
