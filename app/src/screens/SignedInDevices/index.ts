export { SignedInDevices } from './SignedInDevices';
