import { useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AlertRule } from '../core/alerts/rule';
import type { Formatter } from '../core/i18n/formatter';
import type { Place } from '../core/places/place';
import type { Unsubscribe } from '../core/services/system';
import type { Settings } from '../core/settings/settings';
import type { Timestamp } from '../core/time/duration';
import { useRuntime } from './RuntimeProvider';
import { ScreenFocusContext, ScreenFormatterContext } from './screenFocus';
import type { Session } from './session';
import {
  selectCurrentPlace,
  selectRulesOfPlace,
  selectVisiblePlaces,
  type UserData,
} from './userData/userData';

export function useSession<Selection>(selector: (session: Session) => Selection): Selection {
  return useStore(useRuntime().session, selector);
}

/** `selector` may build an array or object; results are compared shallowly. */
export function useUserData<Selection>(selector: (userData: UserData) => Selection): Selection {
  return useStore(useRuntime().userData, useShallow(selector));
}

export function useFormatter(): Formatter {
  const screenFormatter = useContext(ScreenFormatterContext);
  return useSession((session) => screenFormatter ?? session.formatter);
}

function skipSubscription(): Unsubscribe {
  return () => {};
}

/** Renders the component every minute while its screen has the focus. */
export function useNow(): Timestamp {
  const { session } = useRuntime();
  const subscribe = useContext(ScreenFocusContext) ? session.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => session.getState().now);
}

export function useSettings(): Settings {
  return useUserData((userData) => userData.settings);
}

export function usePlaces(): Place[] {
  return useUserData(selectVisiblePlaces);
}

export function useCurrentPlace(): Place | undefined {
  return useUserData(selectCurrentPlace);
}

export function useRules(placeId: string): AlertRule[] {
  return useUserData((userData) => selectRulesOfPlace(userData, placeId));
}
