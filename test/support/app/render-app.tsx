import { jest } from '@jest/globals';
import {
  refreshSessionEndpoint,
  signInEndpoint,
  signOutEndpoint,
  type User,
} from '@tender-finder/domain/accounts';
import {
  getEntitlementsEndpoint,
  type PlanStatus,
} from '@tender-finder/domain/billing';
import {
  type Company,
  companyEntity,
  listCompaniesEndpoint,
} from '@tender-finder/domain/companies';
import { renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApp } from '../../../app/create-app';
import { SessionStore } from '../../../app/features/accounts';
import {
  type AppDependencies,
  createPlatform,
} from '../../../app/platform/platform';
import { buildEntitlements } from '../builders/billing';
import { buildCompanyProfile } from '../builders/companies';
import { mockEndpointByDefault } from './api-server';
import { startSyncStandIn } from './sync-stand-in';
import { createTestDevice } from './test-device';

export const TEST_USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Conta de Teste',
  email: 'teste@exemplo.test',
  isEmailConfirmed: true,
};

export const TEST_SESSION = {
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
  user: TEST_USER,
};

export const TEST_COMPANY: Company = {
  ...buildCompanyProfile(),
  id: '00000000-0000-4000-8000-000000000002',
  ownerUserId: TEST_USER.id,
  role: 'admin',
};

interface TestAppOptions {
  isSignedIn?: boolean;
  companies?: Company[];
  planStatus?: PlanStatus;
  dependencies?: Partial<AppDependencies>;
}

/** The whole app on a test device, against msw. Seed its data, then call `launch`. */
export async function createTestApp({
  isSignedIn = true,
  companies = [TEST_COMPANY],
  planStatus = 'active',
  dependencies,
}: TestAppOptions = {}) {
  const device = createTestDevice(dependencies);
  const sync = startSyncStandIn(device.clock);
  for (const { ownerUserId, role, ...profile } of companies)
    sync.putRow(profile.id, companyEntity, profile);

  mockEndpointByDefault(signInEndpoint, () => TEST_SESSION);
  mockEndpointByDefault(refreshSessionEndpoint, () => TEST_SESSION);
  mockEndpointByDefault(signOutEndpoint, () => undefined);
  mockEndpointByDefault(listCompaniesEndpoint, () => ({ items: companies }));
  mockEndpointByDefault(getEntitlementsEndpoint, () =>
    buildEntitlements(planStatus, companies),
  );

  if (isSignedIn) {
    await new SessionStore(createPlatform(device.dependencies)).signIn({
      email: TEST_USER.email,
      password: 'any password',
    });
  }

  /** A cold start, optionally from a link. */
  async function launch(path = '') {
    jest
      .spyOn(Linking, 'getInitialURL')
      .mockResolvedValue(`editalavista://${path}`);
    const App = createApp(device.dependencies);
    await renderAsync(<App />);
  }

  return {
    ...device,
    sync,
    launch,
    async restart(path = '') {
      await screen.unmountAsync();
      await launch(path);
    },
  };
}

export async function renderApp(path = '', options: TestAppOptions = {}) {
  const app = await createTestApp(options);
  await app.launch(path);
  return app;
}
