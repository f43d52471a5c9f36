export { VerifyAddress } from './VerifyAddress';
