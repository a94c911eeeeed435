import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { GlobeHemisphereEastIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereEast';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { ShapesIcon } from 'phosphor-react-native/src/icons/Shapes';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';

const CC_BY_LINK = { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };

/** `key` selects the translated purpose and credit. Names and link labels are not translated. */
export const DATA_PROVIDERS = [
  {
    key: 'metNorway',
    name: 'MET Norway',
    icon: CloudSunIcon,
    links: [
      { label: 'met.no', url: 'https://www.met.no/en' },
      CC_BY_LINK,
      { label: 'NLOD 2.0', url: 'https://data.norge.no/nlod/en/2.0' },
    ],
  },
  {
    key: 'dwd',
    name: 'Deutscher Wetterdienst',
    icon: BroadcastIcon,
    links: [
      { label: 'dwd.de', url: 'https://www.dwd.de' },
      { label: 'Bright Sky', url: 'https://brightsky.dev' },
      CC_BY_LINK,
    ],
  },
  {
    key: 'geoNames',
    name: 'GeoNames',
    icon: MapPinIcon,
    links: [{ label: 'geonames.org', url: 'https://www.geonames.org' }, CC_BY_LINK],
  },
  {
    key: 'naturalEarth',
    name: 'Natural Earth',
    icon: GlobeHemisphereEastIcon,
    links: [
      {
        label: 'naturalearthdata.com',
        url: 'https://www.naturalearthdata.com/about/terms-of-use/',
      },
    ],
  },
] as const;

export const SOFTWARE_SOURCES = [
  {
    key: 'mapLibre',
    name: 'MapLibre',
    icon: MapTrifoldIcon,
    links: [
      { label: 'maplibre.org', url: 'https://maplibre.org' },
      {
        label: 'BSD 2-Clause',
        url: 'https://github.com/maplibre/maplibre-native/blob/main/LICENSE.md',
      },
    ],
  },
  {
    key: 'figtree',
    name: 'Figtree',
    icon: TextAaIcon,
    links: [{ label: 'SIL OFL 1.1', url: 'https://openfontlicense.org' }],
  },
  {
    key: 'phosphor',
    name: 'Phosphor',
    icon: ShapesIcon,
    links: [
      { label: 'phosphoricons.com', url: 'https://phosphoricons.com' },
      { label: 'MIT', url: 'https://github.com/phosphor-icons/core/blob/main/LICENSE' },
    ],
  },
] as const;

export type DataSource = (typeof DATA_PROVIDERS | typeof SOFTWARE_SOURCES)[number];
