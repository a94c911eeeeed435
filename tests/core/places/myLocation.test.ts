import { describe, expect, it } from 'vitest';
import {
  findPermissionProblem,
  getPermissionState,
  getTrackingMode,
  isSignificantMove,
} from '../../../core/places/myLocation';
import { MUNICH } from '../../support/factories';
import { createLocationPermission, createPositionNorthOf } from '../../support/placeFixtures';

describe('isSignificantMove', () => {
  it.each([
    [0.3, false],
    [0.99, false],
    [1.01, true],
    [1.2, true],
  ])('for %f km is %s', (distanceKm, expected) => {
    expect(isSignificantMove(MUNICH, createPositionNorthOf(MUNICH, distanceKm))).toBe(expected);
  });

  it('measures across the antimeridian', () => {
    expect(isSignificantMove({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBe(false);
  });
});

describe('findPermissionProblem', () => {
  it.each([
    ['undetermined', 'denied'],
    ['denied', 'denied'],
    ['foreground', null],
    ['background', null],
  ])('for the access "%s" is %s', (access, expected) => {
    expect(findPermissionProblem(createLocationPermission(access))).toBe(expected);
  });

  it('is "servicesOff" when iOS reports the system switch as a denial', () => {
    const permission = createLocationPermission('denied', { areServicesEnabled: false });
    expect(findPermissionProblem(permission)).toBe('servicesOff');
  });
});

describe('getPermissionState', () => {
  it.each([
    ['background', {}, 'background'],
    ['foreground', { isApproximate: true }, 'approximate'],
    ['denied', { isApproximate: true }, 'denied'],
    ['foreground', { areServicesEnabled: false }, 'servicesOff'],
  ])('for the access "%s" with %o is "%s"', (access, overrides, expected) => {
    expect(getPermissionState(createLocationPermission(access, overrides))).toBe(expected);
  });
});

describe('getTrackingMode', () => {
  it.each([
    { access: 'background', isEnabled: false, isForeground: true, expected: 'off' },
    { access: 'denied', isEnabled: true, isForeground: true, expected: 'off' },
    { access: 'foreground', isEnabled: true, isForeground: false, expected: 'off' },
    { access: 'foreground', isEnabled: true, isForeground: true, expected: 'foreground' },
    { access: 'background', isEnabled: true, isForeground: false, expected: 'background' },
  ])(
    'is $expected for access=$access, isEnabled=$isEnabled, isForeground=$isForeground',
    ({ access, expected, ...conditions }) => {
      const permission = createLocationPermission(access);
      expect(getTrackingMode({ ...conditions, permission, isNeededInBackground: true })).toBe(
        expected,
      );
    },
  );

  it('is "off" in the background when nothing needs the position', () => {
    const mode = getTrackingMode({
      permission: createLocationPermission('background'),
      isEnabled: true,
      isForeground: false,
      isNeededInBackground: false,
    });
    expect(mode).toBe('off');
  });
});
