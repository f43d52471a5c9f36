import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SosButton } from '../alerts/cards';
import { Button, EmptyState, Screen } from '../components';
import { cancelQuestions } from '../components/confirm';
import { SheetHost } from '../components/Sheet';
import { colors } from '../constants/theme';
import { t } from '../i18n';
import { unlock, useLockStatus } from './biometricLock';
import { dismissIdentityQuestion } from './confirmIdentity';
import { IdentitySheet } from './IdentitySheet';
import { useSession } from './session';
import { SignOutButton } from './SignOutButton';

/** The system's prompt waits for a tap, because it would otherwise stand in front of SOS. */
const LockScreen = ({ userId }: { userId: string }): ReactElement => {
  useEffect(() => {
    Keyboard.dismiss();
    cancelQuestions();
  }, []);
  return (
    <Screen title={t('common.appName')} footer={<SosButton />}>
      <EmptyState icon="lock-outline" title={t('accounts.lock.title')} message={t('accounts.lock.message')} />
      <Button icon="fingerprint" label={t('accounts.lock.unlock')} onPress={() => unlock(userId)} />
      <SignOutButton label={t('accounts.lock.otherWay')} />
    </Screen>
  );
};

/** Wraps every screen, from outside the navigator. They stay mounted under the lock, so nothing typed is lost. */
export const Lock = ({ children }: { children: ReactNode }): ReactElement => {
  const userId = useSession().account?.id;
  const status = useLockStatus(userId);
  const isHidden = status !== 'open';

  useEffect(() => dismissIdentityQuestion, [userId]);

  return (
    <>
      <View aria-hidden={isHidden} style={styles.screens}>
        {/* A host of their own keeps open sheets under the cover. */}
        <SheetHost>
          {children}
          <IdentitySheet />
        </SheetHost>
      </View>
      {isHidden && <View style={styles.cover}>{userId && status === 'locked' && <LockScreen userId={userId} />}</View>}
    </>
  );
};

const styles = StyleSheet.create({
  screens: { flex: 1 },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.page },
});
