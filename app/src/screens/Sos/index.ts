export { Sos } from './Sos';
