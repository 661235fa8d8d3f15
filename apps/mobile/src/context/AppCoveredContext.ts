import { createContext } from 'react';

/** True while the lock covers the app. A native modal is drawn above that cover, so it must hide. */
export const AppCoveredContext = createContext(false);
