import type { ReactElement } from 'react';
import { useAccount } from '../../auth/session';
import { Button, Inline, Screen, Section, toast } from '../../components';
import { DosesCard } from '../../doses/cards';
import { t } from '../../i18n';
import { MealsCard } from '../../meals/cards';
import type { ScreenProps } from '../../navigation/types';
import { addRecord, now } from '../../sync';
import { NoAccess } from '../../team/NoAccess';
import { useOpenTeam } from '../../team/useOpenTeam';
import { CareNotes } from './CareNotes';

const DRINKS_ML = [150, 250, 500];

export const CareLog = ({ route }: ScreenProps<'CareLog'>): ReactElement => {
  const { ownerId } = route.params;
  const account = useAccount();
  const team = useOpenTeam(ownerId);
  if (ownerId === account.id) {
    return (
      <Screen title={t('team.log.title')}>
        <CareNotes owner={account} hint={t('team.log.ownNotesHint')} />
      </Screen>
    );
  }
  if (!team?.permissions.logCare) return <NoAccess title={t('team.log.title')} />;

  const { owner, permissions } = team;
  const logWater = async (ml: number): Promise<void> => {
    await addRecord('waterLog', { ml, at: now() }, ownerId);
    toast(t('team.log.waterAdded', { ml, name: owner.name }));
  };
  return (
    <Screen title={t('team.log.title')} subtitle={owner.name}>
      {permissions.viewMeds && <DosesCard ownerId={ownerId} />}
      {permissions.viewMeals && <MealsCard ownerId={ownerId} />}
      <Section title={t('team.log.water')}>
        <Inline wrap>
          {DRINKS_ML.map((ml) => (
            <Button
              key={ml}
              tone="secondary"
              icon="cup-water"
              label={t('team.log.addWater', { ml })}
              onPress={() => logWater(ml)}
            />
          ))}
        </Inline>
      </Section>
      <CareNotes owner={owner} hint={t('team.log.notesHint', { name: owner.name })} />
    </Screen>
  );
};
