import { registerRootComponent } from 'expo';
import { createApp } from './createApp';
import { createDeviceServices } from './platform/deviceServices';
import { NativeRadarMap } from './platform/map/NativeRadarMap';

registerRootComponent(createApp({ ...createDeviceServices(), RadarMap: NativeRadarMap }));
