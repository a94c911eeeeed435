import type { ReactNode } from 'react';
import type { HomeState } from '../../state/forecast/useHomeState';
import { useFormatter } from '../../state/hooks';
import { Button } from '../components/Button';
import { Centered } from '../components/Centered';
import { IconTile } from '../components/IconTile';
import { MessageCard } from '../components/MessageCard';
import { ChartSkeleton } from './ChartSkeleton';
import { FAILURE_ICONS } from './failureIcons';

/** Replaces the chart while there is no forecast, or the cached one lies entirely in the past. */
export function MissingForecast({ home }: { home: HomeState }): ReactNode {
  const { weather, failure, isRefreshing, refresh } = home;
  const { t } = useFormatter();
  if (!failure) return <ChartSkeleton />;
  return (
    <Centered>
      <MessageCard
        graphic={<IconTile icon={FAILURE_ICONS[failure]} size={64} />}
        title={t(
          weather.forecast ? 'forecast.unavailable.expiredTitle' : 'forecast.unavailable.title',
        )}
        message={t(`forecast.unavailable.${failure}`)}
      >
        <Button label={t('common.retry')} isBusy={isRefreshing} onPress={refresh} />
      </MessageCard>
    </Centered>
  );
}
