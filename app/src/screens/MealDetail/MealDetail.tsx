import { itemsOf, nameOf, NUTRIENTS, nutritionOf, perNutrient, rangeOf, type Meal } from '@hct/domain/meals';
import type { Logged } from '@hct/domain/records';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Badge, Button, Column, confirm, EmptyState, Screen, Text } from '../../components';
import { colors, radii } from '../../constants/theme';
import { t } from '../../i18n';
import { formatAmount, formatDateTime } from '../../i18n/format';
import { Denied } from '../../meals/Denied';
import { canChange, changeMeal, logAgain, momentOn, ownerParams, useDiary } from '../../meals/diary';
import { describeLogger } from '../../meals/MealLine';
import { NutritionSummary } from '../../meals/NutritionSummary';
import { dropUnsentPhoto, useMealPhoto } from '../../meals/photos';
import { goBack, navigate } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';
import { removeRecord } from '../../sync';
import { AnalysisNotice } from './AnalysisNotice';
import { FoodList } from './FoodList';

const Photo = ({ meal }: { meal: Logged<Meal> }): ReactElement | null => {
  const uri = useMealPhoto(meal);
  return uri ? (
    <Image source={{ uri }} alt={t('meals.photo')} aria-label={t('meals.photo')} style={styles.photo} />
  ) : null;
};

const Totals = ({ meal, isEditable }: { meal: Logged<Meal>; isEditable: boolean }): ReactElement | null => {
  const nutrition = nutritionOf(meal);
  if (!nutrition) return null;
  const range = rangeOf(meal);
  const isOverridden = itemsOf(meal).length > 0 && NUTRIENTS.some((nutrient) => typeof meal[nutrient] === 'number');
  const isEstimate = typeof meal.calories !== 'number';
  return (
    <NutritionSummary
      testID="meal-totals"
      nutrition={nutrition}
      aside={isEstimate && <Badge tone="info" label={t('meals.detail.estimate')} />}
    >
      {range && (
        <Text variant="secondary">
          {t('meals.detail.range', { low: formatAmount(range.low), high: formatAmount(range.high) })}
        </Text>
      )}
      {isOverridden && isEditable && (
        <>
          <Text variant="secondary">{t('meals.detail.typed')}</Text>
          <Button
            tone="plain"
            label={t('meals.detail.useFoods')}
            onPress={() =>
              changeMeal(
                meal,
                perNutrient(() => null),
              )
            }
          />
        </>
      )}
    </NutritionSummary>
  );
};

async function deleteMeal(meal: Logged<Meal>): Promise<void> {
  const message = t(meal.hasPhoto ? 'meals.detail.deleteWithPhoto' : 'meals.detail.deleteDetail');
  if (
    !(await confirm({
      title: t('meals.detail.deleteTitle'),
      message,
      confirmLabel: t('common.delete'),
      destructive: true,
    }))
  )
    return;
  await removeRecord('meal', meal.id, meal.ownerId);
  goBack();
  await dropUnsentPhoto(meal);
}

export const MealDetail = ({ route: { params } }: ScreenProps<'MealDetail'>): ReactElement => {
  const diary = useDiary(params.ownerId);
  const meal = diary.meals.find(({ id }) => id === params.id);
  if (!diary.canView) return <Denied />;
  if (!meal) {
    return (
      <Screen title={t('meals.meal')} subtitle={diary.whose}>
        <EmptyState icon="food-off" title={t('meals.detail.gone')} message={t('meals.detail.goneDetail')} />
      </Screen>
    );
  }

  const isEditable = canChange(diary, meal);
  const facts = [formatDateTime(diary.zone, meal.takenAt, momentOn(diary)), describeLogger(diary, meal)];

  return (
    <Screen
      title={t('meals.meal')}
      subtitle={diary.whose}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <Photo meal={meal} />
      <Column gap="xs">
        {!!nameOf(meal) && <Text variant="heading">{nameOf(meal)}</Text>}
        <Text color="secondary">{facts.filter(Boolean).join(' · ')}</Text>
      </Column>
      <AnalysisNotice diary={diary} meal={meal} />
      <Totals meal={meal} isEditable={isEditable} />
      <FoodList meal={meal} isEditable={isEditable} />
      {isEditable && (
        <Button
          tone="secondary"
          icon="pencil-outline"
          label={t('meals.detail.edit')}
          onPress={() => navigate('MealForm', { id: meal.id, ...ownerParams(diary) })}
        />
      )}
      {diary.canLog && !!nameOf(meal) && (
        <Button tone="secondary" icon="repeat" label={t('meals.detail.again')} onPress={() => logAgain(diary, meal)} />
      )}
      {isEditable && <Button tone="plainDanger" label={t('meals.detail.delete')} onPress={() => deleteMeal(meal)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.sheet, backgroundColor: colors.card },
});
