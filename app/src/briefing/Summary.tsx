import { factsAbout, type Briefing, type Worded } from '@hct/domain/briefing';
import { MINUTE } from '@hct/domain/time';
import type { ComponentProps, ReactElement } from 'react';
import { Badge, Card, Column, Inline, Ring, Text } from '../components';
import type { Tone } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { t } from '../i18n';
import { formatAmount, formatDuration } from '../i18n/format';

/** What a full ring stands for until the person's own usual is known. */
const FULL = { sleepMin: 480, steps: 7000 };

const CARD_TONE: Record<Worded['tone'], Tone> = { good: 'good', plain: 'info', notice: 'middling' };

type Dial = Omit<ComponentProps<typeof Ring>, 'label'> & { figure: string; caption: string; spoken?: string };

/** The ring follows the headline where it can, and otherwise shows the night. */
function dialOf({ facts: all }: Briefing, { lead }: Worded): Dial | undefined {
  const facts = lead.topic === 'steps' || lead.topic === 'dosesYesterday' ? [lead] : all;
  const [night] = [...factsAbout(facts, 'sleep'), ...factsAbout(facts, 'inBed')];
  const [doses] = factsAbout(facts, 'dosesYesterday');
  const [steps] = factsAbout(facts, 'steps');
  if (night) {
    return {
      progress: night.value / ((night.topic === 'sleep' && night.comparison?.usual) || FULL.sleepMin),
      color: 'action',
      figure: t('briefing.ring.hours', {
        hours: Math.floor(night.value / 60),
        minutes: String(night.value % 60).padStart(2, '0'),
      }),
      spoken: formatDuration(night.value * MINUTE),
      caption: t(`briefing.ring.${night.topic}`),
    };
  }
  if (doses) {
    const figure = t('briefing.ring.of', { part: doses.taken, whole: doses.planned });
    return { progress: doses.taken / doses.planned, color: 'doses', figure, caption: t('briefing.ring.doses') };
  }
  return (
    steps && {
      progress: steps.value / (steps.comparison?.usual || FULL.steps),
      color: 'good',
      figure: formatAmount(steps.value),
      caption: t('briefing.ring.steps'),
    }
  );
}

const DialRing = ({ figure, caption, spoken = figure, ...ring }: Dial): ReactElement => (
  <Ring {...ring} size={92} label={`${spoken} ${caption}`}>
    <Text bold>{figure}</Text>
    <Text variant="secondary">{caption}</Text>
  </Ring>
);

type Props = Pick<ComponentProps<typeof Card>, 'onPress' | 'children' | 'testID'> & {
  briefing: Briefing;
  worded: Worded;
  badge: string;
};

/** The tinted status card: a badge, the headline, and a ring. */
export const Summary = ({ briefing, worded, badge, children, ...card }: Props): ReactElement => {
  const { isCramped } = useLook();
  const dial = dialOf(briefing, worded);
  const tone = CARD_TONE[worded.tone];
  return (
    <Card tone={tone} {...card}>
      <Inline gap="md">
        <Column grow gap="sm">
          <Badge
            tone={tone}
            icon={worded.tone === 'notice' ? 'information-outline' : 'weather-sunset-up'}
            label={badge}
          />
          <Text variant="heading">{worded.headline}</Text>
        </Column>
        {dial && !isCramped && <DialRing {...dial} />}
      </Inline>
      {children}
    </Card>
  );
};
