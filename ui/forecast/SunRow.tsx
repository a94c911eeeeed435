import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactNode } from 'react';
import type { ForecastOverview } from '../../core/forecast/overview';
import { getSunTimes } from '../../core/forecast/sun';
import { formatSunTimes } from '../../core/forecast/dayText';
import { useFormatter } from '../../state/hooks';
import { Row } from '../components/Row';

const SUN_ICONS = { regular: SunHorizonIcon, polarDay: SunIcon, polarNight: MoonStarsIcon };

export function SunRow({ overview: { place, now } }: { overview: ForecastOverview }): ReactNode {
  const sunTimes = getSunTimes(place, now);
  const { title, message } = formatSunTimes(sunTimes, place.timeZone, useFormatter());
  return <Row icon={SUN_ICONS[sunTimes.kind]} title={title} subtitle={message} />;
}
