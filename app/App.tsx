import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Lock } from './src/auth/Lock';
import { restoreSession, useSession } from './src/auth/session';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { KitProvider } from './src/components/KitProvider';
import { ScreenNotices } from './src/components/Screen';
import { Backgrounds } from './src/navigation/Backgrounds';
import { RootNavigator } from './src/navigation/RootNavigator';
import { SyncNotices } from './src/navigation/SyncNotices';
import { queryClient, usePreferences } from './src/sync';

const syncNotices = <SyncNotices />;

export const App = (): ReactElement => {
  const { isRestoring, account } = useSession();
  const { mode } = usePreferences();
  useEffect(() => void restoreSession(), []);
  const signedInStage = mode ? 'signedIn' : 'choosingMode';
  return (
    <QueryClientProvider client={queryClient}>
      <KitProvider mode={mode ?? 'wellness'}>
        {!isRestoring && (
          <ErrorBoundary size="screen">
            <Lock>
              <ScreenNotices value={account && syncNotices}>
                <RootNavigator stage={account ? signedInStage : 'signedOut'} />
              </ScreenNotices>
            </Lock>
            <Backgrounds accountId={account?.id} />
          </ErrorBoundary>
        )}
      </KitProvider>
    </QueryClientProvider>
  );
};
