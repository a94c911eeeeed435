import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';
import { isForecastStale } from '../../core/forecast/forecast';
import type { HomeState } from '../../state/forecast/useHomeState';
import { useFormatter, useNow } from '../../state/hooks';
import { Banner } from '../components/Banner';
import { FAILURE_ICONS } from './failureIcons';

/** Names the age of a forecast that is stale or cannot be updated. */
export function StatusBanner({
  home: { overview, failure, refresh },
}: {
  home: HomeState;
}): ReactNode {
  const { t, formatDataAge } = useFormatter();
  const now = useNow();
  if (!overview) return null;

  const title = formatDataAge(now - overview.forecast.fetchedAt);
  if (failure) {
    return (
      <Banner
        icon={FAILURE_ICONS[failure]}
        title={title}
        message={t(`forecast.status.${failure}`)}
        action={{ label: t('common.retry'), onPress: refresh }}
      />
    );
  }
  if (!isForecastStale(overview.forecast, now)) return null;
  return (
    <Banner icon={ClockCounterClockwiseIcon} title={title} message={t('forecast.status.loading')} />
  );
}
