import { describe, expect, it } from 'vitest';
import { roundToDecimals, sum } from '../../../core/math';
import { RADAR_STEP_MS, RADAR_UNITS_PER_MM } from '../../../core/radar/nowcast';
import { createScenario } from '../../../dev/scenario';
import { simulateHours } from '../../../dev/weather/hourlyWeather';
import { simulateRadarFrames } from '../../../dev/weather/radarFrames';
import { MUNICH, NOW } from '../../support/factories';

const MUNICH_CELL = { top: 936, left: 669, bottom: 936, right: 669 };
const MUNICH_AREA = { top: 900, left: 630, bottom: 970, right: 700 };
const VIENNA_AREA = { top: 890, left: 1040, bottom: 910, right: 1060 };
const scenario = createScenario(NOW, { weather: 'rainSoon' });

function hasEcho(weather, crop) {
  const frames = simulateRadarFrames(createScenario(NOW, { weather }), crop, NOW, 72);
  return frames.some((cells) => cells.some((value) => value > 0));
}

describe('simulateRadarFrames', () => {
  it('renders a frame the same whichever frame a request starts with', () => {
    const [expectedCells] = simulateRadarFrames(scenario, MUNICH_AREA, NOW + 6 * RADAR_STEP_MS, 1);

    expect(simulateRadarFrames(scenario, MUNICH_AREA, NOW, 7)[6]).toEqual(expectedCells);
  });

  it("adds up to the forecast's amount for the same hour", () => {
    const hourStart = Date.parse('2027-04-11T13:00Z');
    const [hour] = simulateHours(scenario, MUNICH, hourStart, 1);

    const frames = simulateRadarFrames(scenario, MUNICH_CELL, hourStart + RADAR_STEP_MS, 12);

    const totalMm = sum(frames.map(([value]) => value)) / RADAR_UNITS_PER_MM;
    expect(roundToDecimals(totalMm, 1)).toBe(hour.precipMm);
  });

  it('has no echo in the dry preset', () => {
    expect(hasEcho('dry', MUNICH_AREA)).toBe(false);
  });

  it('has no echo outside radar coverage', () => {
    expect(hasEcho('storm', VIENNA_AREA)).toBe(false);
  });
});
