import { headlineOf } from '@hct/domain/briefing';
import { localDateOf, type LocalDate } from '@hct/domain/time';
import { keyBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { Invitation } from '../../briefing/Invitation';
import { useMemberBriefing, useOwnBriefing } from '../../briefing/useBriefing';
import { Button, EmptyState, Notice, QueryView, Screen, WeekBar, type DayMarks } from '../../components';
import { useLook } from '../../hooks/useLook';
import { t } from '../../i18n';
import { navigate } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';
import { useNow, usePerson, useRecords } from '../../sync';
import { Reading } from './Reading';
import { TimeSheet } from './TimeSheet';

const ForMember = ({ ownerId }: { ownerId: string }): ReactElement => (
  <Screen title={t('briefing.title')} subtitle={usePerson(ownerId).name}>
    <QueryView query={useMemberBriefing(ownerId)}>
      {(briefing) =>
        briefing ? (
          <Reading briefing={briefing} ownerId={ownerId} />
        ) : (
          <EmptyState icon="weather-sunset-up" title={t('briefing.empty.member')} />
        )
      }
    </QueryView>
  </Screen>
);

const ForOwner = (): ReactElement => {
  const { isCare } = useLook();
  const own = useOwnBriefing();
  const today = localDateOf(usePerson().zone, useNow());
  const kept = keyBy(useRecords('briefing'), 'date');
  const [chosen, setChosen] = useState<LocalDate>();
  const [isSetting, setSetting] = useState(false);
  const date = chosen ?? today;
  const briefingOn = (day: LocalDate): typeof own.briefing => (day === today ? own.briefing : kept[day]);
  const briefing = briefingOn(date);

  function marksOf(day: LocalDate): DayMarks | undefined {
    const facts = briefingOn(day)?.facts;
    return (
      facts && { dots: [headlineOf(facts).tone === 'notice' ? 'middling' : 'action'], label: t('briefing.hasBriefing') }
    );
  }
  const history = (
    <WeekBar
      today={today}
      selected={date}
      onSelect={setChosen}
      marksOf={marksOf}
      earliest={Object.keys(kept).sort()[0] ?? today}
      latest={today}
    />
  );

  if (own.needsConsent) {
    return (
      <Screen title={t('briefing.title')}>
        <Invitation />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('briefing.title')}
      action={
        isCare ? [] : { label: t('briefing.settings.title'), icon: 'bell-outline', onPress: () => setSetting(true) }
      }
    >
      {!isCare && history}
      {briefing && (
        <Reading briefing={briefing}>
          {!own.compares && (
            <Notice
              icon="lock-outline"
              message={t('briefing.locked.message')}
              action={{ label: t('briefing.locked.action'), onPress: () => navigate('Subscription') }}
            />
          )}
        </Reading>
      )}
      {!briefing && date !== today && <EmptyState icon="weather-sunset-up" title={t('briefing.empty.past')} />}
      {!briefing && date === today && (
        <EmptyState icon="weather-sunset-up" title={t('briefing.empty.title')} message={t('briefing.empty.message')}>
          <Button label={t('briefing.detail.go.Devices')} onPress={() => navigate('Devices')} />
        </EmptyState>
      )}
      {isCare && (
        <Button
          tone="plain"
          icon="bell-outline"
          label={t('briefing.settings.title')}
          onPress={() => setSetting(true)}
        />
      )}
      {isCare && history}
      <TimeSheet visible={isSetting} onClose={() => setSetting(false)} />
    </Screen>
  );
};

export const Briefing = ({ route }: ScreenProps<'Briefing'>): ReactElement =>
  route.params?.ownerId ? <ForMember ownerId={route.params.ownerId} /> : <ForOwner />;
