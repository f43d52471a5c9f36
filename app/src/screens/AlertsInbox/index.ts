export { AlertsInbox } from './AlertsInbox';
