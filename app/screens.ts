import { accountScreens } from './features/accounts';
import { agendaScreens, agendaTab } from './features/agenda';
import { alertScreens } from './features/alerts';
import { bidScreens } from './features/bids';
import { billingScreens } from './features/billing';
import { calculatorScreens } from './features/calculator';
import { checklistScreens } from './features/checklist';
import { companyScreens } from './features/companies';
import { declarationScreens } from './features/declarations';
import { funnelTab } from './features/funnel';
import { marketScreens } from './features/market';
import { moreTab } from './features/more';
import { privacyScreens } from './features/privacy';
import { productScreens } from './features/products';
import { findTab } from './features/search';
import { settingsScreens } from './features/settings';
import { overviewScreens } from './features/overview';
import { syncScreens } from './features/sync';
import { teamScreens } from './features/teams';
import { tenderDetailScreens } from './features/tender-detail';
import { vaultScreens, vaultTab } from './features/vault';
import type { ScreenDefinition, TabDefinition } from './platform/navigation';

export const tabs: TabDefinition[] = [
  findTab,
  funnelTab,
  agendaTab,
  vaultTab,
  moreTab,
];

export const signedInScreens: ScreenDefinition[] = [
  ...accountScreens,
  ...agendaScreens,
  ...alertScreens,
  ...bidScreens,
  ...billingScreens,
  ...calculatorScreens,
  ...checklistScreens,
  ...companyScreens,
  ...declarationScreens,
  ...marketScreens,
  ...privacyScreens,
  ...productScreens,
  ...settingsScreens,
  ...overviewScreens,
  ...syncScreens,
  ...teamScreens,
  ...tenderDetailScreens,
  ...vaultScreens,
];
