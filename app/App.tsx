import type { ReactElement } from 'react';
import { KitProvider } from './src/components/KitProvider';
import { RootNavigator } from './src/navigation/RootNavigator';

export const App = (): ReactElement => (
  <KitProvider mode="wellness">
    <RootNavigator isSignedIn />
  </KitProvider>
);
