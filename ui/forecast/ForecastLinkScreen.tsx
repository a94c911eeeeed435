import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useRuntime } from '../../state/RuntimeProvider';
import { showToast } from '../../state/toast';
import { selectPlace } from '../../state/userData/placeActions';
import { selectVisiblePlaces } from '../../state/userData/userData';

/** Selects the place of a push or a widget, and hands `time` to the one Home screen. */
export function ForecastLinkScreen(): ReactNode {
  const runtime = useRuntime();
  const { placeId, time } = useLocalSearchParams<{ placeId: string; time?: string }>();

  useFocusEffect(
    useCallback(() => {
      const places = selectVisiblePlaces(runtime.userData.getState());
      if (places.some((place) => place.id === placeId)) {
        selectPlace(runtime, placeId);
        router.dismissTo({ pathname: '/', params: { time } });
      } else {
        const { t } = runtime.session.getState().formatter;
        showToast(runtime, { message: t('forecast.placeNotFound') });
        router.dismissTo('/');
      }
    }, [runtime, placeId, time]),
  );
  return null;
}
