import type { Fetch } from '../../core/services/system';
import { toIsoString } from '../../core/time/duration';
import { readRecording } from '../recordings';

export const RECORDED_RUN_TIME = Date.parse('2025-06-15T18:20:00Z');

export function isOneCellRequest(url: string): boolean {
  return new URL(url).searchParams.get('bbox') === '0,0,0,0';
}

/** Answers as Bright Sky with a recorded full-grid run of widespread heavy rain. */
export function createRecordedRadarFetch(): Fetch {
  const fullGridBody = readRecording('bright-sky/radar-full-grid-20250615T1820Z.json');
  const timestamp = toIsoString(RECORDED_RUN_TIME);
  const oneCellBody = JSON.stringify({
    radar: [{ timestamp, source: `RADARCOMP::RV::${timestamp}`, precipitation_5: '' }],
  });
  return async (url) => new Response(isOneCellRequest(url) ? oneCellBody : fullGridBody);
}
