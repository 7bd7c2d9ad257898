import { useRef, useState } from 'react';
import { t } from '@/lib/i18n';
import { haptic } from '@/lib/platform/haptics';
import { refusalText, useStore, type StoreHandle } from '@/lib/store';
import { showToast } from '@/lib/toast';
import type { Plan, Planner } from './plans';

export type Planning = (planner: Planner) => Plan;

function plannerOf({ rows, now, newId }: StoreHandle): Planner {
  return { rows: rows(), now: now(), newId };
}

function report({ act }: StoreHandle, { text, undo }: Plan): void {
  const takeBack = async (): Promise<void> => {
    if (undo && (await act(...undo)).ok) showToast({ text: t('board.undone') });
  };
  haptic('success');
  showToast({ text, tone: 'success', action: undo && { label: t('common.undo'), run: takeBack } });
}

/** Carries out a plan and reports it on a toast, with Undo where it has one. A refusal gets a toast too. */
export async function runPlan(store: StoreHandle, planning: Planning): Promise<boolean> {
  const plan = planning(plannerOf(store));
  const { ok } = await store.act(...plan.intents);
  if (ok) report(store, plan);
  else haptic('refusal');
  return ok;
}

export interface SheetPlan {
  submit(planning: Planning): Promise<void>;
  /** Why the last attempt was refused, to be shown in the sheet. */
  problem: string | undefined;
}

/** For a sheet: a refusal keeps it open, and a second press while the first is being stored does nothing. */
export function useSheetPlan(onDone: () => void): SheetPlan {
  const store = useStore();
  const [problem, setProblem] = useState<string>();
  const busy = useRef(false);

  const submit = async (planning: Planning): Promise<void> => {
    if (busy.current) return;
    const plan = planning(plannerOf(store));
    busy.current = true;
    const result = await store.attempt(...plan.intents).finally(() => (busy.current = false));
    setProblem(result.ok ? undefined : refusalText(result.refusal));
    if (!result.ok) return haptic('refusal');
    onDone();
    report(store, plan);
  };
  return { submit, problem };
}
