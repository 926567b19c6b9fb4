import { createContext } from 'react';

/** Closes the enclosing sheet. `undefined` outside a sheet. Apart from ModalSheet, so that reading it loads no sheet code. */
export const CloseSheetContext = createContext<(() => void) | undefined>(undefined);
