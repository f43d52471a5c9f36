import { act, renderHook } from '@testing-library/react-native';
import { cancelSos, resumeSos, startSos, useSos } from '../src/alerts/sos';
import { useHold } from '../src/alerts/useHold';
import { composeText } from '../src/device/textComposer';
import { request } from '../src/sync';

jest.mock('../src/sync', () => ({ now: () => Date.now(), request: jest.fn() }));
jest.mock('../src/sync/http', () => ({ send: jest.requireMock('../src/sync').request }));
jest.mock('../src/alerts/queries', () => ({ refreshAlerts: jest.fn() }));
jest.mock('../src/device/location', () => ({ locate: () => new Promise(() => {}) }));
jest.mock('../src/device/textComposer', () => ({ composeText: jest.fn(async () => {}) }));
jest.mock('uuid', () => ({ v4: () => String(Math.random()) }));
jest.mock('@react-native-async-storage/async-storage', () => {
  const saved = new Map();
  return {
    getItem: async (key: string) => saved.get(key),
    setItem: async (key: string, value: string) => saved.set(key, value),
    removeItem: async (key: string) => saved.delete(key),
  };
});

const caller = { id: 'ada', name: 'Ada', phones: ['+15555550100'], mayLocate: true, token: 'sos' };
const server = jest.mocked(request);
const attempt = () => useSos.getState().attempt!;
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  server.mockResolvedValue({});
  useSos.setState({ attempt: undefined });
});

test('a hold released at 1.9 s does nothing, and one with a brief lift fires once', async () => {
  const onHeld = jest.fn();
  const { result } = renderHook(() => useHold(onHeld));
  const press = async (down: number, up: number) => {
    act(() => result.current.onPressIn());
    await pass(down);
    act(() => result.current.onPressOut());
    await pass(up);
  };
  await press(1900, 1000);
  expect(onHeld).not.toHaveBeenCalled();
  await press(1000, 200);
  await press(900, 1000);
  expect(onHeld).toHaveBeenCalledTimes(1);
});

test('cancelling at 4.9 s sends only a cancelled alert', async () => {
  startSos(caller);
  await pass(4900);
  cancelSos(attempt());
  await pass(20_000);
  expect(server.mock.calls).toEqual([['POST', '/alerts', expect.objectContaining({ cancelled: true })]]);
});

test('offline and with no location, it opens one text and retries under one id until confirmed', async () => {
  server.mockRejectedValue(new Error('errors.offline'));
  startSos(caller);
  await pass(12_000);
  expect(attempt().phase).toBe('unconfirmed');
  expect(jest.mocked(composeText).mock.calls).toEqual([[caller.phones, expect.stringContaining('unavailable')]]);
  server.mockResolvedValue({});
  await pass(3000);
  expect(attempt().phase).toBe('sent');
  const { id, at } = attempt();
  expect(server.mock.calls).toEqual(Array(4).fill(['POST', '/alerts', { id, at, location: null }, 'sos']));
});

test('closed during the countdown, it asks before sending', async () => {
  startSos(caller);
  await pass(3000);
  useSos.setState({ attempt: undefined });
  jest.clearAllTimers();
  await resumeSos(caller);
  expect(attempt().phase).toBe('interrupted');
  expect(server).not.toHaveBeenCalled();
});
