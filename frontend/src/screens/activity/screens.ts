export { ActivityScreen as Activity } from './activity-screen';
