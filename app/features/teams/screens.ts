import type { ScreenDefinition } from '../../platform/navigation';
import { InvitationsScreen } from './invitations-screen';
import { TeamScreen } from './team-screen';

declare module '../../platform/navigation' {
  interface ScreenParams {
    Team: undefined;
    Invitations: undefined;
  }
}

export const teamScreens: ScreenDefinition[] = [
  { name: 'Team', path: 'equipe', title: 'Equipe', component: TeamScreen },
  {
    name: 'Invitations',
    path: 'convites',
    title: 'Convites',
    component: InvitationsScreen,
    isCompanyOptional: true,
  },
];
