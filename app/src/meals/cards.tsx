import { GLASS_ML, totalsOfDay } from '@hct/domain/meals';
import type { ReactElement } from 'react';
import { Button, Column, IconButton, Ring, Row, RowGroup, Section, Text } from '../components';
import { t } from '../i18n';
import { formatAmount } from '../i18n/format';
import { navigate } from '../navigation/navigate';
import { mealsOn, ownerParams, useDiary } from './diary';
import { formatMl, Glasses, GLASSES_SHOWN } from './Glasses';
import { MealLine } from './MealLine';
import { formatKcal } from './NutritionSummary';

type Props = { ownerId?: string };

const USUAL_MEALS = 3;

/** Today's meals, on the Dashboard and a member's view of a profile. */
export const MealsCard = ({ ownerId }: Props): ReactElement | null => {
  const diary = useDiary(ownerId);
  if (!diary.canView) return null;
  const meals = mealsOn(diary, diary.today);
  const { calories } = totalsOfDay(diary, diary.zone, diary.today);
  const openAll = (): void => (diary.isOwn ? navigate('Meals') : navigate('MemberMeals', { ownerId: diary.ownerId }));
  return (
    <Section
      title={t('meals.title')}
      testID="meals-card"
      action={<Button tone="plain" label={t('meals.seeAll')} onPress={openAll} />}
    >
      <RowGroup>
        {meals.map((meal) => (
          <MealLine key={meal.id} diary={diary} meal={meal} />
        ))}
        <Row
          title={meals.length > 0 ? t('meals.count', { count: meals.length }) : t('meals.noneToday')}
          subtitle={calories > 0 ? formatKcal(calories) : undefined}
          trailing={
            diary.canLog && (
              <IconButton
                tone="accent"
                icon="plus"
                label={t('meals.add')}
                onPress={() => navigate('MealCapture', ownerParams(diary))}
              />
            )
          }
        />
      </RowGroup>
    </Section>
  );
};

/** The water counter. */
export const WaterCard = ({ ownerId }: Props): ReactElement | null => {
  const diary = useDiary(ownerId);
  return diary.canView || diary.canLog ? <Glasses diary={diary} date={diary.today} /> : null;
};

/** One of the Dashboard's row of three rings: a `Ring` over its caption. */
export const MealsRing = ({ ownerId }: Props): ReactElement | null => {
  const diary = useDiary(ownerId);
  if (!diary.canView) return null;
  const { mealCount } = totalsOfDay(diary, diary.zone, diary.today);
  return (
    <Column center gap="xs">
      <Ring color="meals" progress={mealCount / USUAL_MEALS} label={t('meals.count', { count: mealCount })}>
        <Text bold>{mealCount}</Text>
      </Ring>
      <Text variant="secondary">{t('meals.title')}</Text>
    </Column>
  );
};

/** One of the Dashboard's row of three rings: a `Ring` over its caption. */
export const WaterRing = ({ ownerId }: Props): ReactElement | null => {
  const diary = useDiary(ownerId);
  if (!diary.canView) return null;
  const { waterMl } = totalsOfDay(diary, diary.zone, diary.today);
  return (
    <Column center gap="xs">
      <Ring
        color="water"
        progress={waterMl / (GLASSES_SHOWN * GLASS_ML)}
        label={`${t('meals.water.title')}, ${formatMl(waterMl)}`}
      >
        <Text bold>{t('meals.water.litres', { amount: formatAmount(waterMl / 1000, 2) })}</Text>
      </Ring>
      <Text variant="secondary">{t('meals.water.title')}</Text>
    </Column>
  );
};

/** A line of `Text` in care mode's Meals tile. */
export const MealsTileNote = (): ReactElement | null => {
  const diary = useDiary();
  const count = mealsOn(diary, diary.today).length;
  return (
    <Text center color="secondary">
      {count > 0 ? t('meals.count', { count }) : t('meals.noneToday')}
    </Text>
  );
};
