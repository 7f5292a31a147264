import { createContext } from 'react';

/** True while the app lock covers the screens, which stay mounted and focused behind it. */
export const ContentHiddenContext = createContext(false);
