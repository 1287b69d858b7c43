import { accountScreens } from './features/accounts';
import { billingScreens } from './features/billing';
import { checklistScreens } from './features/checklist';
import { companyScreens } from './features/companies';
import { funnelTab } from './features/funnel';
import { moreTab } from './features/more';
import { findTab } from './features/search';
import { syncScreens } from './features/sync';
import { teamScreens } from './features/teams';
import { tenderDetailScreens } from './features/tender-detail';
import { vaultScreens, vaultTab } from './features/vault';
import type { ScreenDefinition, TabDefinition } from './platform/navigation';

export const tabs: TabDefinition[] = [findTab, funnelTab, vaultTab, moreTab];

export const signedInScreens: ScreenDefinition[] = [
  ...accountScreens,
  ...billingScreens,
  ...checklistScreens,
  ...companyScreens,
  ...syncScreens,
  ...teamScreens,
  ...tenderDetailScreens,
  ...vaultScreens,
];
