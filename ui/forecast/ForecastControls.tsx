import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import type { ReactNode } from 'react';
import { CHART_RANGES } from '../../core/settings/settings';
import { useFormatter, useSettings } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { updateSettings } from '../../state/userData/settingsActions';
import { SegmentedControl } from '../components/SegmentedControl';

export function RangeSelector(): ReactNode {
  const runtime = useRuntime();
  const { t } = useFormatter();
  const { chartRange } = useSettings();
  return (
    <SegmentedControl
      label={t('forecast.range.label')}
      segments={CHART_RANGES.map((value) => ({ value, label: t(`forecast.range.${value}`) }))}
      value={chartRange}
      onChange={(value) => updateSettings(runtime, { chartRange: value })}
    />
  );
}

export function ViewToggle(): ReactNode {
  const runtime = useRuntime();
  const { t } = useFormatter();
  const { forecastView } = useSettings();
  return (
    <SegmentedControl
      label={t('forecast.view.label')}
      segments={[
        { value: 'chart', label: t('forecast.view.chart'), icon: ChartLineIcon },
        { value: 'list', label: t('forecast.view.list'), icon: ListBulletsIcon },
      ]}
      value={forecastView}
      onChange={(value) => updateSettings(runtime, { forecastView: value })}
    />
  );
}
