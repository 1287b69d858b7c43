export { tenderDetailScreens } from './screens';
export { TenderDetailPane } from './tender-detail-screen';
