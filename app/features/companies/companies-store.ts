import {
  type Company,
  companyEntity,
  type CompanyProfile,
  createCompanyEndpoint,
  listCompaniesEndpoint,
  memberEntity,
} from '@tender-finder/domain/companies';
import { action, computed, makeObservable, observableRef } from 'mobx';
import type { ApiClient } from '../../platform/api/api-client';
import { getUserKeyPrefix, type Storage } from '../../platform/storage/storage';
import type { SyncStore } from '../sync';

interface CompaniesDependencies {
  api: ApiClient;
  storage: Storage;
  sync: SyncStore;
  userId: string;
}

interface StoredState {
  /** Null until the first answer from the server. */
  companies: Company[] | null;
  selectedId?: string;
}

/** The user's companies, and which of them is on screen. */
export class CompaniesStore {
  /** The failure of the last refresh, or null. */
  error: unknown = null;
  private state: StoredState;
  private isStarted = false;
  private readonly storageKey: string;

  constructor(private readonly dependencies: CompaniesDependencies) {
    this.storageKey = `${getUserKeyPrefix(dependencies.userId)}companies`;
    this.state = dependencies.storage.get(this.storageKey) ?? {
      companies: null,
    };
    makeObservable<this, 'state' | 'setState' | 'setError'>(this, {
      state: observableRef,
      error: observableRef,
      companies: computed,
      current: computed,
      setState: action,
      setError: action,
    });
  }

  get isLoaded(): boolean {
    return this.state.companies !== null;
  }

  /** Each company with its latest profile and role, local edits included. */
  get companies(): Company[] {
    return (this.state.companies ?? []).map((company) => {
      const replica = this.dependencies.sync.findReplica(company.id);
      const membership = replica?.findRow(
        memberEntity,
        this.dependencies.userId,
      );
      return {
        ...company,
        ...replica?.findRow(companyEntity, company.id),
        role: membership?.role ?? company.role,
      };
    });
  }

  get current(): Company | undefined {
    return (
      this.companies.find(({ id }) => id === this.state.selectedId) ??
      this.companies[0]
    );
  }

  start(): void {
    this.isStarted = true;
    this.openReplicas();
    void this.refresh();
  }

  stop(): void {
    this.isStarted = false;
  }

  /** Never rejects: a failure is kept in `error`. */
  async refresh(): Promise<void> {
    try {
      const { items } = await this.dependencies.api.call(
        listCompaniesEndpoint,
        {},
      );
      // A company leaves the device only when sync confirms that access is lost.
      const unlisted = this.companies.filter(
        ({ id }) => !items.some((item) => item.id === id),
      );
      this.setState({ companies: [...items, ...unlisted] });
      this.setError(null);
      await Promise.all(
        unlisted.map(({ id }) => this.dependencies.sync.syncNow(id)),
      );
    } catch (error) {
      this.setError(error);
    }
  }

  selectCompany(companyId: string): void {
    this.setState({ selectedId: companyId });
  }

  async createCompany(profile: CompanyProfile): Promise<void> {
    const company = await this.dependencies.api.call(createCompanyEndpoint, {
      body: profile,
    });
    this.setState({
      companies: [...this.listOtherCompanies(company.id), company],
      selectedId: company.id,
    });
  }

  forgetCompany(companyId: string): void {
    this.setState({ companies: this.listOtherCompanies(companyId) });
  }

  private listOtherCompanies(companyId: string): Company[] {
    return this.companies.filter(({ id }) => id !== companyId);
  }

  private setState(changes: Partial<StoredState>): void {
    // A reply that arrives after sign-out must not write to the device.
    if (!this.isStarted) return;
    this.state = { ...this.state, ...changes };
    this.openReplicas();
    this.dependencies.storage.set(this.storageKey, this.state);
  }

  private setError(error: unknown): void {
    this.error = error;
  }

  private openReplicas(): void {
    for (const { id } of this.state.companies ?? [])
      this.dependencies.sync.openCompany(id);
  }
}
