import { totalsOfDay } from '@hct/domain/meals';
import type { LocalDate } from '@hct/domain/time';
import { useState, type ReactElement } from 'react';
import { Card, EmptyState, RowGroup, Screen, Text, WeekBar, type DayMarks } from '../../components';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { Denied } from '../../meals/Denied';
import { mealsOn, ownerParams, useDiary } from '../../meals/diary';
import { Glasses } from '../../meals/Glasses';
import { MealLine } from '../../meals/MealLine';
import { NutritionSummary } from '../../meals/NutritionSummary';
import { navigate } from '../../navigation/navigate';

export const Meals = ({ route }: { route: { params?: { ownerId: string } } }): ReactElement => {
  const diary = useDiary(route.params?.ownerId);
  // Unset, it follows today across midnight.
  const [chosen, setChosen] = useState<LocalDate>();
  if (!diary.canView) return <Denied />;

  const { today, zone } = diary;
  const date = chosen ?? today;
  const meals = mealsOn(diary, date);
  const totals = totalsOfDay(diary, zone, date);
  const marksOf = (day: LocalDate): DayMarks => {
    const eaten = mealsOn(diary, day);
    return { dots: eaten.map(() => 'meals'), label: t('meals.count', { count: eaten.length }) };
  };
  const add = (): void => navigate('MealCapture', { ...ownerParams(diary), ...(chosen && { date }) });

  return (
    <Screen
      title={t('meals.title')}
      subtitle={diary.whose}
      add={diary.canLog ? { label: t('meals.add'), onPress: add } : undefined}
    >
      <WeekBar
        today={today}
        selected={date}
        earliest={diary.earliest}
        latest={today}
        marksOf={marksOf}
        onSelect={(day) => setChosen(day === today ? undefined : day)}
      />
      {totals.mealCount > totals.uncountedMeals && (
        <NutritionSummary
          testID="day-totals"
          nutrition={totals}
          aside={<Text color="secondary">{formatDay(date, today)}</Text>}
        >
          {totals.uncountedMeals > 0 && (
            <Text variant="secondary">{t('meals.uncounted', { count: totals.uncountedMeals })}</Text>
          )}
        </NutritionSummary>
      )}
      {meals.length > 0 ? (
        <RowGroup>
          {meals.map((meal) => (
            <MealLine key={meal.id} diary={diary} meal={meal} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <EmptyState
            icon="silverware-fork-knife"
            title={t('meals.empty')}
            message={diary.canLog ? t('meals.emptyDetail') : undefined}
          />
        </Card>
      )}
      <Glasses diary={diary} date={date} />
    </Screen>
  );
};
