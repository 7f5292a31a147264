import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface SheetRequest {
  id: number;
  content: ReactNode;
  dismiss: () => void;
}

const useSheetQueue = create<{ sheets: SheetRequest[] }>(() => ({ sheets: [] }));
let nextSheetId = 0;

/** Shows a bottom sheet after any that are open. Resolves with the value passed to `close`, or undefined on dismissal. */
export function showSheet<Result = never>(
  renderContent: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  Keyboard.dismiss();
  const id = nextSheetId++;
  return new Promise((resolve) => {
    function close(result?: Result): void {
      useSheetQueue.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
      resolve(result);
    }
    const sheet = { id, content: renderContent(close), dismiss: () => close() };
    useSheetQueue.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  });
}

export function dismissAllSheets(): void {
  for (const sheet of useSheetQueue.getState().sheets) sheet.dismiss();
}

export function useCurrentSheet(): SheetRequest | undefined {
  return useSheetQueue(({ sheets }) => sheets[0]);
}
