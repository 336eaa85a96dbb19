import { createContext } from 'react';

/** A form's uploads in progress, which its submit button waits for. Each resolves to whether it succeeded. */
export const PendingUploadsContext = createContext(new Set<Promise<boolean>>());
