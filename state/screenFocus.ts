import { createContext } from 'react';
import type { Formatter } from '../core/i18n/formatter';

/** False inside a mounted screen that another one hides. Its clock and weather updates then pause. */
export const ScreenFocusContext = createContext(true);

/** The formatter of a screen's last focus, so that a change of units renders no hidden screen. */
export const ScreenFormatterContext = createContext<Formatter | null>(null);
