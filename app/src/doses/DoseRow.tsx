import { cautionsFor, MISSED_AFTER, type Dose } from '@hct/domain/doses';
import { localDateOf, type Instant } from '@hct/domain/time';
import type { ReactElement } from 'react';
import { Badge, Button, Icon, Inline, ProgressBar, Row, Text } from '../components';
import { t } from '../i18n';
import { formatAge, formatDateTime, formatTime } from '../i18n/format';
import type { Chart } from './chart';
import { markTaken } from './logging';
import { amountText, servingText, STATUS_LOOKS, statusText, UNIT_ICONS } from './words';

type Props = { chart: Chart; dose: Dose; onOpen: () => void; /** In place of the medicine's name. */ title?: string };

function flagsOf(dose: Dose, now: Instant): string[] {
  const { doubling, disputed, offSchedule } = dose;
  // Shown on the row, since people swallow first and tap afterwards.
  const { takenRecently } = dose.status === 'due' ? cautionsFor(dose, now) : {};
  return [
    takenRecently && t('doses.flags.recent', { age: formatAge(takenRecently.at, now) }),
    doubling && doubling !== 'same' && t(`doses.flags.${doubling}`),
    disputed && t('doses.flags.disputed'),
    offSchedule && t('doses.flags.offSchedule'),
  ].filter((flag) => typeof flag === 'string');
}

function buttonFor({ chart, dose, onOpen }: Props): ReactElement | undefined {
  const { name } = dose.medicine;
  if (!chart.canLog || dose.reports.length > 0) return undefined;
  if (dose.status === 'missed')
    return (
      <Button
        tone="secondary"
        label={t('doses.record')}
        aria-label={t('doses.recordNamed', { name })}
        onPress={onOpen}
      />
    );
  if (localDateOf(chart.zone, dose.opensAt) > chart.today) return undefined;
  return (
    <Button
      tone={dose.status === 'due' ? 'primary' : 'secondary'}
      label={t('doses.take')}
      aria-label={t('doses.takeNamed', { name })}
      disabled={dose.status !== 'due'}
      onPress={() => markTaken(chart, [dose])}
    />
  );
}

export const DoseRow = (props: Props): ReactElement => {
  const { chart, dose, onOpen, title } = props;
  const { medicine, scheduledAt, opensAt } = dose;
  const { color, icon } = STATUS_LOOKS[dose.status];
  const status = statusText(chart, dose);
  const closesAt = scheduledAt + MISSED_AFTER;
  const spansMidnight = dose.date !== chart.today && chart.now >= opensAt && chart.now < closesAt;
  const time = spansMidnight ? formatDateTime(chart.zone, scheduledAt, chart.now) : formatTime(chart.zone, scheduledAt);
  const details = title ? [servingText(medicine.unit, dose)] : [time, amountText(medicine.unit, dose.quantity)];
  const button = buttonFor(props);
  return (
    <Row
      testID="dose"
      stripe={color}
      icon={button ? undefined : UNIT_ICONS[medicine.unit]}
      iconColor={color}
      title={title ?? `${medicine.name} ${dose.dose.replaceAll(' ', '\u00a0')}`}
      subtitle={[...details, dose.instructions].filter(Boolean).join(' · ')}
      trailing={button}
      onPress={onOpen}
    >
      <Inline gap="xs">
        <Icon name={icon} color={color} size={16} />
        <Text variant="secondary" bold color={color}>
          {status}
        </Text>
      </Inline>
      {dose.status === 'due' && (
        <ProgressBar color={color} label={status} progress={(closesAt - chart.now) / (closesAt - opensAt)} />
      )}
      {flagsOf(dose, chart.now).map((flag) => (
        <Badge key={flag} tone="danger" icon="alert-outline" label={flag} />
      ))}
      {dose.reports.some(({ pending }) => pending) && <Badge icon="cloud-off-outline" label={t('common.pending')} />}
    </Row>
  );
};
