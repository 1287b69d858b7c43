import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type LastTransactionsItem,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { STORE_TIMEOUT_MS } from './store';
import type { AppStoreConfig } from './store-settings';

type EnvironmentName = AppStoreConfig['environments'][number];
type LibraryResponse = ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;

const ENVIRONMENTS = {
  Production: Environment.PRODUCTION,
  Sandbox: Environment.SANDBOX,
};

const NOT_FOUND_ERRORS = new Set<number | null>([
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
]);

/** The library's own client has a fixed host and no timeout. */
class ApiClient extends AppStoreServerAPIClient {
  private readonly apiUrl: string;

  constructor(config: AppStoreConfig, name: EnvironmentName) {
    const signingKey = config.privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    });
    super(
      signingKey.toString(),
      config.keyId,
      config.issuerId,
      config.bundleId,
      ENVIRONMENTS[name],
    );
    this.apiUrl = config.apiUrls[name];
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | undefined,
    headers: Record<string, string>,
  ): LibraryResponse {
    // The declared type is node-fetch's, of which the library reads `ok`, `status` and `json`.
    return fetch(new URL(`${path}?${query.toString()}`, this.apiUrl), {
      method,
      headers,
      body,
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    }) as unknown as LibraryResponse;
  }
}

/** Production or Sandbox, which Apple keeps entirely apart. */
export interface AppStoreEnvironment {
  name: EnvironmentName;
  verifier: SignedDataVerifier;
  fetchLastTransaction(
    originalTransactionId: string,
  ): Promise<LastTransactionsItem | undefined>;
}

export function createAppStoreEnvironment(
  config: AppStoreConfig,
  name: EnvironmentName,
): AppStoreEnvironment {
  const client = new ApiClient(config, name);
  return {
    name,
    verifier: new SignedDataVerifier(
      config.rootCertificates,
      config.hasRevocationChecks,
      ENVIRONMENTS[name],
      config.bundleId,
      config.appId,
    ),
    async fetchLastTransaction(originalTransactionId) {
      try {
        const { data = [] } = await client.getAllSubscriptionStatuses(
          originalTransactionId,
        );
        return data
          .flatMap((group) => group.lastTransactions ?? [])
          .find((item) => item.originalTransactionId === originalTransactionId);
      } catch (error) {
        if (!(error instanceof APIException)) throw error;
        if (NOT_FOUND_ERRORS.has(error.apiError)) return undefined;
        throw new Error(
          `The App Store answered ${error.httpStatusCode} with errorCode ${error.apiError}`,
          { cause: error },
        );
      }
    },
  };
}
