import type { ReactNode } from 'react';
import { PRECIP_UNITS, TEMP_UNITS, UNIT_DEFINITIONS, WIND_UNITS } from '../../core/units/units';
import { useFormatter, useSettings } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { updateSettings } from '../../state/userData/settingsActions';
import { RowGroup } from '../components/RowGroup';
import { ChoiceRow } from './ChoiceRow';

const UNIT_FIELDS = [
  { field: 'tempUnit', choices: TEMP_UNITS },
  { field: 'precipUnit', choices: PRECIP_UNITS },
  { field: 'windUnit', choices: WIND_UNITS },
] as const;

export function UnitSettings({ label }: { label: string }): ReactNode {
  const runtime = useRuntime();
  const { t } = useFormatter();
  const { units } = useSettings();
  return (
    <RowGroup label={label}>
      {UNIT_FIELDS.map(({ field, choices }) => (
        <ChoiceRow
          key={field}
          label={t(`settings.units.${field}`)}
          segments={choices.map((unit) => ({ value: unit, label: UNIT_DEFINITIONS[unit].symbol }))}
          value={units[field]}
          onChange={(unit) => updateSettings(runtime, { units: { ...units, [field]: unit } })}
        />
      ))}
    </RowGroup>
  );
}
