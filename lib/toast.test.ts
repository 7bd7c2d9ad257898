import { beforeEach, expect, test, vi } from 'vitest';
import { showToast, toasts } from './toast';

const undo = { label: 'Undo', run() {} };
const shown = () => toasts.get().map((toast) => toast.text);

beforeEach(() => toasts.set([]));

test('Undo is offered for the last thing done only', () => {
  showToast({ text: 'Hana is in room 3', action: undo });
  showToast({ text: 'Dain is in room 4', action: undo });
  expect(shown()).toEqual(['Dain is in room 4']);
});

test('plain news pushes away neither an Undo nor a refusal, and a repeat shows once', () => {
  showToast({ text: 'Refused', tone: 'error' });
  showToast({ text: 'Refused', tone: 'error' });
  showToast({ text: 'Hana is in room 3', action: undo });
  showToast({ text: 'Copied' });
  showToast({ text: 'Saved' });
  expect(shown()).toEqual(['Refused', 'Hana is in room 3', 'Saved']);
});

test('news goes after 4 seconds, and an Undo after 8', () => {
  vi.useFakeTimers();
  showToast({ text: 'Hana is in room 3', action: undo });
  showToast({ text: 'Copied' });
  vi.advanceTimersByTime(7999);
  expect(shown()).toEqual(['Hana is in room 3']);
  vi.advanceTimersByTime(1);
  expect(shown()).toEqual([]);
  vi.useRealTimers();
});
