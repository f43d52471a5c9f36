export { Briefing } from './Briefing';
