import '../../../app/platform/api/abort-signal-polyfill';
import { afterAll, afterEach, beforeAll, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { apiServer } from './api-server';

configure({ asyncUtilTimeout: 20_000 });

beforeAll(() => apiServer.listen({ onUnhandledRequest: 'error' }));
afterEach(() => {
  apiServer.resetHandlers();
  jest.clearAllMocks();
});
afterAll(() => apiServer.close());

// React captures a stack trace for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
