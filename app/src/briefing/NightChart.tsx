import { STAGE, zoneOfSample, type Night, type StageName } from '@hct/domain/samples';
import { MINUTE, type Zone } from '@hct/domain/time';
import { sumBy } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Inline, Text } from '../components';
import { colors, space, type ColorName } from '../constants/theme';
import { t } from '../i18n';
import { formatDuration, formatTime } from '../i18n/format';

/** From the top, lightest first, as sleep charts are read. */
const LANES: [StageName, ColorName][] = [
  ['awake', 'middling'],
  ['inBed', 'hint'],
  ['rem', 'doses'],
  ['asleep', 'action'],
  ['light', 'action'],
  ['deep', 'actionFill'],
];

/** A night drawn by stage: one labelled lane for each stage that it had. */
export const NightChart = ({ night, zone }: { night: Night; zone: Zone }): ReactElement => {
  const length = (night.to - night.from) / MINUTE;
  const clock = zoneOfSample(night, zone);
  const [from, to] = [formatTime(clock, night.from), formatTime(clock, night.to)];
  const lanes = LANES.flatMap(([name, color]) => {
    const runs = night.stages.filter(([stage]) => stage === STAGE[name]);
    const total = formatDuration(sumBy(runs, ([, , minutes]) => minutes) * MINUTE);
    return runs.length > 0 ? { label: t(`briefing.stages.${name}`), color, runs, total } : [];
  });
  const stages = lanes.map(({ label, total }) => `${label} ${total}`).join(', ');
  return (
    <Card role="img" aria-label={t('briefing.nightSummary', { from, to, stages })}>
      {lanes.map(({ label, color, runs, total }) => (
        <Column key={label} gap="xs">
          <Inline spread>
            <Text variant="secondary">{label}</Text>
            <Text variant="secondary" bold color="text">
              {total}
            </Text>
          </Inline>
          <View style={styles.lane}>
            {runs.map(([, start, minutes]) => (
              <View
                key={start}
                style={[
                  styles.run,
                  {
                    left: `${(100 * start) / length}%`,
                    width: `${(100 * minutes) / length}%`,
                    backgroundColor: colors[color],
                  },
                ]}
              />
            ))}
          </View>
        </Column>
      ))}
      <Inline spread>
        <Text variant="secondary" color="hint">
          {from}
        </Text>
        <Text variant="secondary" color="hint">
          {to}
        </Text>
      </Inline>
    </Card>
  );
};

const styles = StyleSheet.create({
  lane: { height: space.lg, borderRadius: space.xs, backgroundColor: colors.border, overflow: 'hidden' },
  run: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: space.xs },
});
