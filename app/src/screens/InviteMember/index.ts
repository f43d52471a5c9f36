export { InviteMember } from './InviteMember';
