import { shortened, wordBriefing } from '@hct/domain/briefing';
import type { ReactElement } from 'react';
import { Button, Icon, Inline, Text } from '../components';
import { t } from '../i18n';
import { navigate } from '../navigation/navigate';
import { usePerson } from '../sync';
import { Invitation } from './Invitation';
import { Summary } from './Summary';
import { useMemberBriefing, useOwnBriefing } from './useBriefing';
import { voiceFor } from './voice';

export { ActivityTiles, VitalsTiles } from './tiles';

const MOST_LINES = 2;

/** The Dashboard's status card. Nothing until there is something to say. */
export const BriefingCard = ({ ownerId }: { ownerId?: string }): ReactElement | null => {
  const own = useOwnBriefing();
  const { data: members } = useMemberBriefing(ownerId);
  const { name } = usePerson(ownerId);
  if (!ownerId && own.needsConsent) return own.hasSources ? <Invitation /> : null;
  const briefing = ownerId ? members : own.briefing;
  if (!briefing) return null;
  const worded = wordBriefing(briefing, voiceFor(ownerId && name));
  const lines = shortened(worded)
    .sentences.filter(({ fact }) => fact !== worded.lead)
    .slice(0, MOST_LINES);
  return (
    <Summary
      briefing={briefing}
      worded={worded}
      badge={t('briefing.title')}
      onPress={() => navigate('Briefing', { ownerId })}
      testID="briefing-card"
    >
      {lines.length > 0 && <Text color="secondary">{lines.map(({ text }) => text).join(' ')}</Text>}
      <Inline gap="xs">
        <Text bold color="action">
          {t(ownerId ? 'briefing.openForMember' : 'briefing.open')}
        </Text>
        <Icon name="chevron-right" color="action" size={20} />
      </Inline>
    </Summary>
  );
};

/** Care mode's greeting link, above the four tiles. */
export const BriefingLink = (): ReactElement | null =>
  useOwnBriefing().hasSources ? (
    <Button tone="secondary" icon="weather-sunset-up" label={t('briefing.open')} onPress={() => navigate('Briefing')} />
  ) : null;
