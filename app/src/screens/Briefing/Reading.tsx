import { asText, shortened, wordBriefing, type Briefing } from '@hct/domain/briefing';
import { localDateOf } from '@hct/domain/time';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Summary } from '../../briefing/Summary';
import { useDays } from '../../briefing/useDays';
import { voiceFor } from '../../briefing/voice';
import { Button, Text } from '../../components';
import { useLook } from '../../hooks/useLook';
import { t } from '../../i18n';
import { formatDate, formatDateTime, formatTime } from '../../i18n/format';
import { useNow, usePerson } from '../../sync';
import { FullText } from './FullText';
import { ReadAloud } from './ReadAloud';

type Props = { briefing: Briefing; ownerId?: string; children?: ReactNode };

/** One briefing. Care mode starts with the short version; `children` follow the full one. */
export const Reading = ({ briefing, ownerId, children }: Props): ReactElement => {
  const { isCare } = useLook();
  const { name, zone } = usePerson(ownerId);
  const [days, now] = [useDays(ownerId), useNow()];
  const [wantsAll, setWantsAll] = useState(false);
  const worded = wordBriefing(briefing, voiceFor(ownerId && name));
  const { generatedAt, date } = briefing;
  const isSameDay = localDateOf(zone, generatedAt) === date;
  const time = isSameDay ? formatTime(zone, generatedAt) : formatDateTime(zone, generatedAt, now);
  const summary = <Summary briefing={briefing} worded={worded} badge={formatDate(date)} />;

  if (isCare && !wantsAll) {
    const short = shortened(worded);
    return (
      <>
        {summary}
        <ReadAloud tone="primary" text={asText(short)} />
        {short.sentences.map(({ text }, index) => (
          <Text key={index} variant="heading" bold={false}>
            {text}
          </Text>
        ))}
        <Button tone="secondary" label={t('briefing.showAll')} onPress={() => setWantsAll(true)} />
        <Text variant="secondary">{t('briefing.asOfShort', { time })}</Text>
      </>
    );
  }
  return (
    <>
      {summary}
      <FullText briefing={briefing} worded={worded} days={days} zone={zone} isOwn={!ownerId} />
      {children}
      <ReadAloud tone="secondary" text={asText(worded)} />
      <Text variant="secondary">{t('briefing.asOf', { time })}</Text>
    </>
  );
};
