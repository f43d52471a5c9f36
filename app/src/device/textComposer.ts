import { Linking, Platform } from 'react-native';

/** Opens the device's own messaging app with the text filled in. The person still has to press send. */
export function composeText(phones: string[], text: string): Promise<unknown> {
  const [to, body] = [phones.join(','), encodeURIComponent(text)];
  return Linking.openURL(Platform.OS === 'ios' ? `sms:/open?addresses=${to}&body=${body}` : `sms:${to}?body=${body}`);
}
