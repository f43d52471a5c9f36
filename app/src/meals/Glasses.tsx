import { GLASS_ML, totalsOfDay } from '@hct/domain/meals';
import { localDateOf, type LocalDate } from '@hct/domain/time';
import { clamp, maxBy, range } from 'lodash-es';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card, Column, Icon, IconButton, Inline, Text, toast } from '../components';
import { t } from '../i18n';
import { formatAmount } from '../i18n/format';
import { haptic } from '../device/haptics';
import { addRecord, removeRecord } from '../sync';
import { canChange, mayKeep, momentOn, type Diary } from './diary';
import { showError } from './showError';

export const GLASSES_SHOWN = 8;
const MOST_ROWS = 3;

export const formatMl = (ml: number): string => t('meals.water.ml', { amount: formatAmount(ml) });

/** A day's water. Someone who may log but not see gets only the button. */
export const Glasses = ({ diary, date }: { diary: Diary; date: LocalDate }): ReactElement => {
  const { ownerId, zone, canView, canLog } = diary;
  const { waterMl } = totalsOfDay(diary, zone, date);
  const full = Math.round(waterMl / GLASS_ML);
  const latest = maxBy(
    diary.waterLogs.filter((log) => localDateOf(zone, log.at) === date && canChange(diary, log)),
    'at',
  );

  const add = async (): Promise<void> => {
    if (!(await mayKeep(diary))) return;
    await addRecord('waterLog', { ml: GLASS_ML, at: momentOn(diary, date) }, ownerId);
    haptic('success');
    if (!canView) toast(t('meals.water.logged'));
  };

  return (
    <Card testID="water">
      <Inline>
        <Column grow gap="xs">
          <Text variant="heading" role="heading" aria-level={2}>
            {t('meals.water.title')}
          </Text>
          <Text color="secondary" aria-live="polite">
            {waterMl > 0
              ? `${t('meals.water.glasses', { count: full })} · ${formatMl(waterMl)}`
              : t('meals.water.hint', { amount: GLASS_ML })}
          </Text>
        </Column>
        {canLog && (
          <Inline>
            {canView && (
              <IconButton
                tone="secondary"
                icon="minus"
                label={t('meals.water.undo')}
                disabled={!latest}
                onPress={() => latest && removeRecord('waterLog', latest.id, ownerId)}
              />
            )}
            <IconButton tone="accent" icon="plus" label={t('meals.water.add')} onPress={add} />
          </Inline>
        )}
      </Inline>
      {canView && (
        // A larger target for the same action, so screen readers are given only the button.
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={!canLog}
          onPress={() => add().catch(showError)}
          style={({ pressed }) => [styles.glasses, pressed && styles.pressed]}
        >
          {range(clamp(Math.ceil(full / GLASSES_SHOWN), 1, MOST_ROWS) * GLASSES_SHOWN).map((glass) => (
            <View key={glass} style={styles.glass}>
              <Icon name={glass < full ? 'cup' : 'cup-outline'} color={glass < full ? 'water' : 'outline'} size={28} />
            </View>
          ))}
        </Pressable>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  glasses: { flexDirection: 'row', flexWrap: 'wrap' },
  glass: { width: `${100 / GLASSES_SHOWN}%`, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
