export { InvitationsNotice } from './invitations-screen';
export { teamScreens } from './screens';
