import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as keychain from 'react-native-keychain';
import { useLockState } from '../src/auth/biometricLock';
import { confirmIdentity } from '../src/auth/confirmIdentity';
import { Lock } from '../src/auth/Lock';
import { Text } from '../src/components';
import { KitProvider } from '../src/components/KitProvider';
import { request } from '../src/sync';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  hasGenericPassword: jest.fn(),
  getGenericPassword: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('../src/sync', () => ({ request: jest.fn(), useSyncStatus: () => ({ pendingCount: 0 }) }));
jest.mock('../src/auth/session', () => ({
  useSession: jest.requireActual('zustand').create(() => ({ account: { id: 'rose' } })),
}));
jest.mock('../src/alerts/cards', () => ({
  SosButton: () => jest.requireActual('react').createElement(jest.requireActual('react-native').Text, null, 'SOS'),
}));

const prompt = keychain.getGenericPassword as jest.Mock;
const isShown = (text: string) => screen.queryByText(text) !== null;
const unlock = () => act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));
const become = (state: string) =>
  act(() =>
    (AppState.addEventListener as jest.Mock).mock.calls.forEach(([type, hear]) => type === 'change' && hear(state)),
  );

async function launch(isGuarded: Promise<boolean>) {
  jest.mocked(keychain.hasGenericPassword).mockReturnValue(isGuarded);
  render(
    <KitProvider mode="care">
      <Lock>
        <Text>Warfarin</Text>
      </Lock>
    </KitProvider>,
  );
  await act(async () => {});
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  useLockState.setState(useLockState.getInitialState(), true);
  prompt.mockResolvedValue({ password: 'secret' });
});

test('the lock hides the screens and keeps SOS, until the phone recognises its owner', async () => {
  await launch(Promise.resolve(true));
  prompt.mockRejectedValueOnce(new Error('Cancelled'));

  await unlock();
  expect([isShown('Warfarin'), isShown('SOS')]).toEqual([false, true]);

  await unlock();
  expect([isShown('Warfarin'), isShown('Locked')]).toEqual([true, false]);
});

test('nothing shows before the keychain has answered', async () => {
  await launch(new Promise(() => {}));

  expect(isShown('Warfarin')).toBe(false);
});

test.each([
  [true, 59_000, true],
  [true, 60_000, false],
  [false, 60_000, true],
])('with the lock on (%s), %d ms away leaves the app open: %s', async (isOn, away, isOpen) => {
  await launch(Promise.resolve(isOn));
  if (isOn) await unlock();

  become('background');
  expect(isShown('Warfarin')).toBe(!isOn);
  jest.setSystemTime(Date.now() + away);
  become('active');

  expect(isShown('Warfarin')).toBe(isOpen);
});

test('a face or fingerprint confirms identity, and the passcode is not accepted for it', async () => {
  jest.mocked(request).mockResolvedValue({ needed: true, hasPassword: true, codeGoesTo: null });

  expect(await confirmIdentity()).toBe(true);
  expect(prompt.mock.calls[0][0].accessControl).toBe('BiometryCurrentSet');
  expect(request).toHaveBeenLastCalledWith('POST', '/auth/confirm', { unlockSecret: 'secret' });
});
