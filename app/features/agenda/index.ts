export { readAgendaSources } from './agenda-sources';
export { ChallengeNotice } from './challenge-notice';
export { agendaScreens, agendaTab } from './screens';
