import type { Nutrition } from '@hct/domain/meals';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Inline, Text } from '../components';
import { colors, radii, space } from '../constants/theme';
import { t } from '../i18n';
import { formatAmount } from '../i18n/format';

const MACROS = [
  { nutrient: 'proteinG', kcalPerGram: 4, color: colors.meals },
  { nutrient: 'carbG', kcalPerGram: 4, color: colors.water },
  { nutrient: 'fatG', kcalPerGram: 9, color: colors.accent },
] as const;

export const formatKcal = (calories: number): string => t('meals.kcal', { amount: formatAmount(calories) });
export const formatGrams = (grams: number): string => t('meals.grams', { amount: formatAmount(grams) });

type Props = { nutrition: Nutrition; aside?: ReactNode; children?: ReactNode; testID: string };

/** Calories over a bar that shows where they come from. */
export const NutritionSummary = ({ nutrition, aside, children, testID }: Props): ReactElement => (
  <Card testID={testID}>
    <Inline spread wrap>
      <Text variant="title">{formatKcal(nutrition.calories)}</Text>
      <View>{aside}</View>
    </Inline>
    <View aria-hidden style={styles.bar}>
      {MACROS.filter(({ nutrient }) => nutrition[nutrient] > 0).map(({ nutrient, kcalPerGram, color }) => (
        <View key={nutrient} style={{ flexGrow: nutrition[nutrient] * kcalPerGram, backgroundColor: color }} />
      ))}
    </View>
    <Inline spread wrap gap="md">
      {MACROS.map(({ nutrient, color }) => (
        <Column key={nutrient} gap="xs" accessible>
          <Inline gap="xs">
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="secondary">{t(`meals.nutrients.${nutrient}`)}</Text>
          </Inline>
          <Text variant="heading">{formatGrams(nutrition[nutrient])}</Text>
        </Column>
      ))}
    </Inline>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: space.sm,
    marginVertical: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radii.round },
});
