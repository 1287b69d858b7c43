import { registerDeviceEndpoint } from '@tender-finder/domain/notifications';
import type { Context } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http';
import { registerDevice } from './register-device';

export function createNotificationRoutes(context: Context): Route[] {
  return [
    defineRoute(registerDeviceEndpoint, ({ caller, body }) =>
      registerDevice(context, caller, body),
    ),
  ];
}
