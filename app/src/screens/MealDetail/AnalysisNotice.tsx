import { MAX_PHOTO_MB, nutritionOf, statusOf, type Meal, type ModelState } from '@hct/domain/meals';
import type { Logged } from '@hct/domain/records';
import { SECOND } from '@hct/domain/time';
import { useQuery } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '../../components';
import { askConsent } from '../../consent/askConsent';
import { choosePhoto } from '../../device/camera';
import { t } from '../../i18n';
import { canChange, type Diary } from '../../meals/diary';
import { isFileRefused, mealPath, savePhotoMeal, useIsUnsent } from '../../meals/photos';
import { navigate } from '../../navigation/navigate';
import { request, syncNow } from '../../sync';

type Props = { diary: Diary; meal: Logged<Meal> };

function useExplanation({ diary, meal }: Props): string {
  const { reason } = meal;
  const isUnsent = useIsUnsent(meal);
  const { data: model } = useQuery({
    queryKey: ['mealModel'],
    queryFn: (): Promise<ModelState> => request('GET', '/meal-model'),
    enabled: reason === 'modelLoading',
    refetchInterval: 3 * SECOND,
  });
  if (!reason)
    return t(isUnsent ? 'meals.why.unsent' : statusOf(meal) === 'pending' ? 'meals.why.waiting' : 'meals.why.running');
  // A member is never shown a paywall, nor asked for the owner's consent.
  if (!diary.isOwn && (reason === 'consent' || reason === 'locked')) return t('meals.why.ownerOnly');
  if (reason === 'modelLoading' && model?.percent) return t('meals.why.modelProgress', { percent: model.percent });
  return t(`meals.why.${reason}`, { limit: MAX_PHOTO_MB });
}

function remedyOf({ diary, meal }: Props): ComponentProps<typeof Notice>['action'] {
  const { id, ownerId, takenAt, reason } = meal;
  if (diary.isOwn && reason === 'consent')
    return { label: t('meals.why.allow'), onPress: () => askConsent('mealPhotos') };
  if (diary.isOwn && reason === 'locked')
    return { label: t('meals.why.plans'), onPress: () => navigate('Subscription') };
  if (diary.canLog && reason === 'error') {
    return { label: t('common.retry'), onPress: () => request('POST', mealPath(meal, 'analyse'), {}).then(syncNow) };
  }
  if (!canChange(diary, meal) || !isFileRefused(meal)) return undefined;
  return {
    label: t('meals.why.anotherPhoto'),
    onPress: () => choosePhoto().then((photo) => photo && savePhotoMeal({ id, ownerId }, takenAt, photo)),
  };
}

/** Why a photo has no result yet, and what can be done about it. */
export const AnalysisNotice = (props: Props): ReactElement | null => {
  const message = useExplanation(props);
  const status = statusOf(props.meal);
  const isAnswered = props.meal.reason === 'notFood' && nutritionOf(props.meal) !== null;
  if (status === 'done' || isAnswered) return null;
  return (
    <Notice
      testID="analysis-notice"
      tone={status === 'failed' ? 'poor' : 'info'}
      icon={status === 'failed' ? undefined : 'clock-outline'}
      title={t(`meals.status.${status}`)}
      message={message}
      action={remedyOf(props)}
    />
  );
};
