import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CareTile, Column, Icon, Notice, Text, Touchable } from '../components';
import { colors, radii, space, tones } from '../constants/theme';
import { t } from '../i18n';
import { navigate } from '../navigation/navigate';
import { useSafetyContacts } from './queries';
import { startSos } from './sos';
import { useCaller } from './useCaller';
import { useHold } from './useHold';

const { color, tint } = tones.danger;
const addContact = (): void => navigate('CareTeam');

/** Holding it starts the countdown. With `tile` it is care mode's third tile. */
export const SosButton = ({ tile }: { tile?: boolean }): ReactElement => {
  const caller = useCaller();
  const disabled = useSafetyContacts().length === 0;
  const start = (): void => (disabled ? undefined : startSos(caller));
  const { isHolding, ...press } = useHold(start);
  const hint = t(isHolding ? 'alerts.keepHolding' : 'alerts.hold');
  const control = {
    ...press,
    'aria-label': t('alerts.sos'),
    pressRetentionOffset: 100,
    accessibilityActions: [{ name: 'activate', label: t('alerts.start') }],
    onAccessibilityAction: start,
  };
  if (tile && disabled)
    return (
      <CareTile icon="alarm-light-off" label={t('alerts.sos')} color="secondary" onPress={addContact}>
        <Text center>{t('alerts.addContact')}</Text>
      </CareTile>
    );
  if (tile)
    return (
      <CareTile {...control} icon="alarm-light" label={t('alerts.sos')} color={color} style={styles.tint}>
        <Text center>{hint}</Text>
      </CareTile>
    );
  return (
    <Column gap="sm">
      <Touchable {...control} testID="sos-button" disabled={disabled} style={[styles.button, styles.tint]}>
        <Icon name="alarm-light" color={color} size={32} />
        <Text variant="header">{t('alerts.sos')}</Text>
        <Text>{hint}</Text>
      </Touchable>
      {disabled && (
        <Notice message={t('alerts.needsContact')} action={{ label: t('alerts.addContact'), onPress: addContact }} />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  tint: { backgroundColor: tint },
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors[color],
  },
});
