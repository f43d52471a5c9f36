import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { Button, Text } from '../components';
import { colors, layout, space } from '../constants/theme';
import { t } from '../i18n';
import { AlertCard } from './AlertCard';
import { useAlerts } from './queries';
import { cancelSos, sendSos, textContacts, useSos } from './sos';

const hide = (): void => useSos.setState({ isHidden: true });

/** A modal and not a route, since it must also cover the lock screen. */
export const SosProgress = (): ReactElement | null => {
  const { attempt, isHidden } = useSos();
  const { data } = useAlerts();
  if (!attempt || isHidden) return null;
  const { phase } = attempt;
  const alert = data?.find(({ id }) => id === attempt.alert?.id) ?? attempt.alert;
  const mayCancel = phase === 'countdown' || phase === 'interrupted';
  const leave = mayCancel ? (): void => cancelSos(attempt) : hide;
  return (
    <Modal onRequestClose={leave}>
      <ScrollView testID="sos-progress" style={styles.page} contentContainerStyle={styles.content}>
        <Text variant="title" center role="alert" aria-live="assertive">
          {t(`alerts.${phase}`)}
        </Text>
        {phase === 'countdown' && (
          <Text variant="hero" center aria-live="assertive">
            {attempt.secondsLeft}
          </Text>
        )}
        {phase === 'interrupted' && (
          <Button tone="danger" label={t('alerts.sendNow')} onPress={() => sendSos(attempt)} />
        )}
        {phase === 'unconfirmed' && (
          <>
            <Text center>{t('alerts.keepsTrying')}</Text>
            <Button tone="danger" label={t('alerts.sendText')} onPress={() => textContacts(attempt)} />
          </>
        )}
        {alert && <AlertCard alert={alert} />}
        <Button
          tone={mayCancel ? 'primary' : 'secondary'}
          label={t(mayCancel ? 'alerts.cancel' : 'common.close')}
          onPress={leave}
        />
        <Text color="secondary" center>
          {t('alerts.safetyNote')}
        </Text>
      </ScrollView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.column,
    gap: space.xl,
    paddingHorizontal: space.gutter,
    paddingVertical: 3 * space.xl,
  },
});
