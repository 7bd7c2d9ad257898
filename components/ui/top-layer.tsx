import { useEffect, useId, type ReactNode } from 'react';
import { observable } from '@/lib/observable';
import { useObservable } from '@/lib/use-observable';
import { DialogHost } from './dialog-host';
import { ToastHost } from './toast-host';

const openSheets = observable<string[]>([]);

/** Whether any sheet is open, for screens with keyboard shortcuts. */
export function useSheetOpen(): boolean {
  return useObservable(openSheets).length > 0;
}

// A modal covers everything outside it, so toasts and dialogs are drawn inside the newest one.
function Hosts({ layer }: { layer?: string }) {
  if (useObservable(openSheets).at(-1) !== layer) return null;
  return (
    <>
      <ToastHost />
      <DialogHost />
    </>
  );
}

/** Toasts and dialogs while no sheet is open. Mounted once, at the root. */
export function RootLayer(): ReactNode {
  return <Hosts />;
}

export function SheetLayer(): ReactNode {
  const id = useId();
  useEffect(() => {
    openSheets.set([...openSheets.get(), id]);
    return () => openSheets.set(openSheets.get().filter((other) => other !== id));
  }, [id]);
  return <Hosts layer={id} />;
}
