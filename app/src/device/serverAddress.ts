import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'serverAddress';

export const canChooseServer: boolean = true;

/** The person's choice, else the build's, else a developer's own machine. */
export const serverAddress = async (): Promise<string> =>
  (await AsyncStorage.getItem(KEY)) ?? process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000';

export const setServerAddress = (address: string): Promise<void> => AsyncStorage.setItem(KEY, address);
