export { MemberProfile } from './MemberProfile';
