import Columns3 from 'lucide-react-native/icons/columns-3';
import type { TabDefinition } from '../../platform/navigation';
import { FunnelScreen } from './funnel-screen';

declare module '../../platform/navigation' {
  interface TabParams {
    Funnel: { cardId?: string } | undefined;
  }
}

export const funnelTab: TabDefinition = {
  name: 'Funnel',
  path: 'funil',
  title: 'Funil',
  icon: Columns3,
  component: FunnelScreen,
};
