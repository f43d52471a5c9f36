import { findFood, itemOf, searchFoods, type Food } from '@hct/domain/foods';
import { nutritionOfItems } from '@hct/domain/meals';
import { useState, type ReactElement } from 'react';
import { Column, EmptyState, Input, Row, RowGroup, Text } from '../components';
import { t } from '../i18n';

const MOST_SHOWN = 12;
const STARTERS = [
  'porridge',
  'toast',
  'boiled-egg',
  'banana',
  'sandwich',
  'vegetable-soup',
  'white-rice',
  'tea-with-milk',
];

type Props = { label: string; suggestedIds?: string[]; autoFocus?: boolean; onPick: (food: Food) => void };

const describeServing = (food: Food): string =>
  t('meals.food.usual', {
    serving: t(`meals.servings.${food.serving}`),
    grams: food.grams,
    calories: nutritionOfItems([itemOf(food)]).calories,
  });

/** Searches the list on the device. Until something is typed it offers the photo's other guesses, or everyday foods. */
export const FoodPicker = ({ label, suggestedIds, autoFocus, onPick }: Props): ReactElement => {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const foods = isSearching
    ? searchFoods(query, MOST_SHOWN)
    : (suggestedIds ?? STARTERS).flatMap((id) => findFood(id) ?? []);
  return (
    <Column>
      <Input
        label={label}
        placeholder={t('meals.food.searchExample')}
        value={query}
        onChangeText={setQuery}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {!isSearching && (
        <Text variant="secondary">{t(suggestedIds ? 'meals.food.suggested' : 'meals.food.common')}</Text>
      )}
      {foods.length === 0 ? (
        <EmptyState icon="food-off" title={t('meals.food.notFound')} message={t('meals.food.notFoundDetail')} />
      ) : (
        <RowGroup>
          {foods.map((food) => (
            <Row key={food.id} title={food.name} subtitle={describeServing(food)} onPress={() => onPick(food)} />
          ))}
        </RowGroup>
      )}
    </Column>
  );
};
