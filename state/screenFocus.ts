import { createContext } from 'react';

/** False inside a mounted screen that another one hides. Its clock and weather updates then pause. */
export const ScreenFocusContext = createContext(true);
