import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { TabDefinition } from '../../platform/navigation';
import { MoreScreen } from './more-screen';

export const moreTab: TabDefinition = {
  name: 'More',
  path: 'mais',
  title: 'Mais',
  icon: Ellipsis,
  component: MoreScreen,
  isCompanyOptional: true,
};
