import { SECTIONS, type Briefing, type Sentence, type Worded } from '@hct/domain/briefing';
import type { Day } from '@hct/domain/samples';
import type { Zone } from '@hct/domain/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NightChart } from '../../briefing/NightChart';
import { Column, Icon, IconBubble, RowGroup, Section, Text, Touchable } from '../../components';
import { space } from '../../constants/theme';
import { useLook } from '../../hooks/useLook';
import { t } from '../../i18n';
import { Detail } from './Detail';
import { lookOf } from './figures';

type Props = { briefing: Briefing; worded: Worded; days: Day[]; zone: Zone; isOwn: boolean };

/** Every sentence under its heading, each a button that opens its numbers. */
export const FullText = ({ briefing, worded, days, zone, isOwn }: Props): ReactElement => {
  const { isCramped } = useLook();
  const [opened, setOpened] = useState<Sentence>();
  const night = days.find(({ date }) => date === briefing.date)?.sleep?.night;

  const renderSentence = (sentence: Sentence, index: number): ReactElement => {
    const [icon, color] = lookOf(sentence.fact);
    return (
      <Touchable key={index} onPress={() => setOpened(sentence)} style={styles.sentence}>
        {!isCramped && <IconBubble name={icon} color={color} size={20} />}
        <Column grow>
          <Text>{sentence.text}</Text>
        </Column>
        <Icon name="chevron-right" color="hint" />
      </Touchable>
    );
  };

  return (
    <>
      {SECTIONS.map((section) => {
        const sentences = worded.sentences.filter((sentence) => sentence.section === section);
        return (
          sentences.length > 0 && (
            <Section key={section} title={t(`briefing.sections.${section}`)}>
              <RowGroup>{sentences.map(renderSentence)}</RowGroup>
              {section === 'night' && night && <NightChart night={night} zone={zone} />}
            </Section>
          )
        );
      })}
      {opened && (
        <Detail sentence={opened} briefing={briefing} days={days} isOwn={isOwn} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  sentence: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
