import type { ReactElement } from 'react';
import { Row, RowGroup, Section, type IconName } from '../components';
import type { ColorName } from '../constants/theme';
import { t } from '../i18n';
import { navigate } from './navigate';

const ENTRIES = {
  Briefing: ['weather-sunset-up', 'accent'],
  Vitals: ['heart-pulse', 'danger'],
  Sleep: ['power-sleep', 'action'],
  Scores: ['gauge', 'good'],
  Workouts: ['run', 'meals'],
  Supplements: ['bottle-tonic-plus-outline', 'doses'],
  Appointments: ['calendar-clock', 'action'],
  Timeline: ['timeline-text-outline', 'water'],
  AlertsInbox: ['bell-outline', 'danger'],
  Safety: ['watch', 'accent'],
  DrivingCheck: ['car', 'water'],
  TeamSwitcher: ['account-heart-outline', 'good'],
  Devices: ['devices', 'secondary'],
  FileImport: ['file-import-outline', 'secondary'],
  Settings: ['cog-outline', 'secondary'],
  Privacy: ['shield-lock-outline', 'secondary'],
  Subscription: ['star-outline', 'secondary'],
  Demos: ['play-circle-outline', 'secondary'],
} as const satisfies Record<string, [IconName, ColorName]>;

type Entry = keyof typeof ENTRIES;

const GROUPS = {
  body: ['Briefing', 'Vitals', 'Sleep', 'Scores', 'Workouts', 'Supplements'],
  records: ['Appointments', 'Timeline'],
  safety: ['AlertsInbox', 'Safety', 'DrivingCheck', 'TeamSwitcher'],
  sources: ['Devices', 'FileImport'],
  app: ['Privacy', 'Subscription', 'Demos'],
} as const satisfies Record<string, Entry[]>;

export const MenuRows = ({ entries }: { entries: readonly Entry[] }): ReactElement => (
  <RowGroup>
    {entries.map((name) => {
      const [icon, color] = ENTRIES[name];
      return (
        <Row
          key={name}
          icon={icon}
          iconColor={color}
          title={t(`shell.menu.${name}.title`)}
          subtitle={t(`shell.menu.${name}.about`)}
          onPress={() => navigate(name)}
        />
      );
    })}
  </RowGroup>
);

export const MenuSection = ({ group }: { group: keyof typeof GROUPS }): ReactElement => (
  <Section title={t(`shell.menu.groups.${group}`)}>
    <MenuRows entries={GROUPS[group]} />
  </Section>
);
