import { nameOf, nutritionOf, rangeOf, statusOf, type Meal } from '@hct/domain/meals';
import type { Logged } from '@hct/domain/records';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Badge, Icon, Row, Text } from '../components';
import { colors, radii } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { t } from '../i18n';
import { formatAmount, formatTime } from '../i18n/format';
import { navigate } from '../navigation/navigate';
import { ownerParams, type Diary } from './diary';
import { useMealPhoto } from './photos';

export const titleOf = (meal: Meal): string => nameOf(meal) || t('meals.meal');

export function describeCalories(meal: Meal): string | undefined {
  const nutrition = nutritionOf(meal);
  return nutrition
    ? t(rangeOf(meal) ? 'meals.aboutKcal' : 'meals.kcal', { amount: formatAmount(nutrition.calories) })
    : undefined;
}

export function describeLogger({ names, readerId }: Diary, { loggedBy }: Logged<Meal>): string | undefined {
  if (!loggedBy || loggedBy === readerId) return undefined;
  return t('meals.loggedBy', { name: names[loggedBy] ?? t('meals.formerMember') });
}

const Thumbnail = ({ meal }: { meal: Logged<Meal> }): ReactElement => {
  const uri = useMealPhoto(meal);
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Icon name={meal.hasPhoto ? 'camera-outline' : 'silverware-fork-knife'} color="meals" />
      {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
};

export const MealLine = ({ diary, meal }: { diary: Diary; meal: Logged<Meal> }): ReactElement => {
  const { isCramped } = useLook();
  const status = statusOf(meal);
  const calories = describeCalories(meal);
  const logger = describeLogger(diary, meal);
  return (
    <Row
      testID="meal"
      title={titleOf(meal)}
      subtitle={[formatTime(diary.zone, meal.takenAt), calories].filter(Boolean).join(' · ')}
      leading={isCramped ? undefined : <Thumbnail meal={meal} />}
      onPress={() => navigate('MealDetail', { id: meal.id, ...ownerParams(diary) })}
    >
      {!!logger && <Text variant="secondary">{logger}</Text>}
      {status !== 'done' && !calories ? (
        <Badge
          label={t(`meals.status.${status}`)}
          tone={status === 'failed' ? 'poor' : 'middling'}
          icon={status === 'failed' ? 'alert-circle-outline' : 'clock-outline'}
        />
      ) : (
        meal.pending && <Badge label={t('common.pending')} icon="cloud-upload-outline" />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
});
