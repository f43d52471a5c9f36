import { itemOf, type Food } from '@hct/domain/foods';
import { recentMeals } from '@hct/domain/meals';
import { localDateSchema } from '@hct/domain/time';
import { useState, type ReactElement } from 'react';
import { v4 as newId } from 'uuid';
import { Button, Card, EmptyState, IconButton, Row, RowGroup, Screen, Section, Sheet } from '../../components';
import { askConsent } from '../../consent/askConsent';
import { CameraButton, choosePhoto } from '../../device/camera';
import type { PickedPhoto } from '../../device/camera.types';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { Denied } from '../../meals/Denied';
import { logAgain, logMeal, mayKeep, momentOn, ownerParams, showLogged, useDiary } from '../../meals/diary';
import { FoodPicker } from '../../meals/FoodPicker';
import { describeCalories, titleOf } from '../../meals/MealLine';
import { savePhotoMeal } from '../../meals/photos';
import { showError } from '../../meals/showError';
import { replace } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/types';

export const MealCapture = ({ route: { params } }: ScreenProps<'MealCapture'>): ReactElement => {
  const diary = useDiary(params?.ownerId);
  const [isSearching, setSearching] = useState(false);
  if (!diary.canLog) return <Denied />;
  const date = localDateSchema.safeParse(params?.date).data;
  const recent = recentMeals(diary.meals);

  const logPhoto = async (photo: PickedPhoto | undefined): Promise<void> => {
    if (!photo || !(await mayKeep(diary))) return;
    // Asked with the first photo only. After a no, the meal's own screen offers it.
    const isFirst = diary.isOwn && 'base64' in photo && !diary.meals.some(({ hasPhoto }) => hasPhoto);
    const id = newId();
    await savePhotoMeal({ id, ownerId: diary.ownerId }, momentOn(diary, date), photo);
    showLogged(diary, id);
    if (isFirst) await askConsent('mealPhotos');
  };

  const logFood = async (food: Food): Promise<void> => {
    setSearching(false);
    const id = await logMeal(diary, { takenAt: momentOn(diary, date), items: [itemOf(food)] });
    if (id) showLogged(diary, id);
  };

  return (
    <Screen
      title={t('meals.add')}
      subtitle={[diary.whose, date && formatDay(date, diary.today)].filter(Boolean).join(' · ')}
    >
      <Card>
        <EmptyState icon="food-variant" title={t('meals.capture.photo')} message={t('meals.capture.hint')} />
        <CameraButton label={t('meals.capture.take')} onPhoto={logPhoto} />
        <Button
          tone="secondary"
          icon="image-outline"
          label={t('meals.capture.choose')}
          onPress={() => choosePhoto().then(logPhoto)}
        />
      </Card>
      <RowGroup>
        <Row
          icon="magnify"
          iconColor="meals"
          title={t('meals.capture.search')}
          subtitle={t('meals.capture.searchDetail')}
          onPress={() => setSearching(true)}
        />
        <Row
          icon="pencil-outline"
          iconColor="meals"
          title={t('meals.capture.type')}
          subtitle={t('meals.capture.typeDetail')}
          onPress={() => replace('MealForm', { ...ownerParams(diary), ...(date && { date }) })}
        />
      </RowGroup>
      {recent.length > 0 && (
        <Section title={t('meals.capture.recent')}>
          <RowGroup>
            {recent.map((meal) => (
              <Row
                key={meal.id}
                title={titleOf(meal)}
                subtitle={describeCalories(meal)}
                trailing={
                  <IconButton
                    tone="accent"
                    icon="plus"
                    label={t('meals.capture.again', { name: titleOf(meal) })}
                    onPress={() => logAgain(diary, meal, date)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Sheet visible={isSearching} title={t('meals.capture.search')} onClose={() => setSearching(false)}>
        <FoodPicker autoFocus label={t('meals.food.search')} onPick={(food) => logFood(food).catch(showError)} />
      </Sheet>
    </Screen>
  );
};
