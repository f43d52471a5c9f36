export { CareTeam } from './CareTeam';
