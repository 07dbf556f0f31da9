import { createContext } from 'react';

import { openServices } from '@/services/openServices';

/** The function with which the root layout opens the library. An entry point may wrap it to share the services. */
export const ServicesOpenerContext = createContext(openServices);
