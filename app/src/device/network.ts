import NetInfo from '@react-native-community/netinfo';

// Our own server is the test of a connection, so the library must not probe a third party's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onNetworkChange = (listener: () => void): (() => void) => NetInfo.addEventListener(listener);
