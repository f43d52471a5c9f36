export { MemberPermissions } from './MemberPermissions';
