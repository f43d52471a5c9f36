import { Platform } from 'react-native';

/** What its owner would call this device in a list. */
export function deviceName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Brand} ${Platform.constants.Model}`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
