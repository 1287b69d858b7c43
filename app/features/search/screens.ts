import Search from 'lucide-react-native/icons/search';
import type { TabDefinition } from '../../platform/navigation';
import { FindScreen } from './find-screen';
import type { SearchParams } from './search-state';

declare module '../../platform/navigation' {
  interface TabParams {
    Find: SearchParams | undefined;
  }
}

export const findTab: TabDefinition = {
  name: 'Find',
  path: 'buscar',
  title: 'Buscar',
  icon: Search,
  component: FindScreen,
};
