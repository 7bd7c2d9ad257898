import { observable } from './observable';

export interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel"; `null` leaves only the confirming button. */
  cancelLabel?: string | null;
  danger?: boolean;
}

export interface OpenDialog extends ConfirmRequest {
  answer(confirmed: boolean): void;
}

/** Questions waiting for an answer; the first one is on screen. */
export const dialogs = observable<OpenDialog[]>([]);

export function confirm(request: ConfirmRequest): Promise<boolean> {
  return new Promise((resolve) => {
    const dialog: OpenDialog = {
      ...request,
      answer(confirmed) {
        dialogs.set(dialogs.get().filter((other) => other !== dialog));
        resolve(confirmed);
      },
    };
    dialogs.set([...dialogs.get(), dialog]);
  });
}
