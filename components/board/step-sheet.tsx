import type { Assignment } from '@sro/domain';
import type { ReactNode } from 'react';
import { Notice, Sheet } from '@/components/ui';
import type { SheetProps } from '@/components/ui/sheet';

/** A sheet opened from another. Closing it goes back, and finishing it closes what it was opened from. */
export interface StepProps {
  onClose(): void;
  onDone(): void;
}

/** A sheet that keeps a refusal in view, just above its buttons. */
export function StepSheet({ problem, footer, ...sheet }: SheetProps & { problem?: string }): ReactNode {
  const foot = (problem || footer) && (
    <>
      {problem ? <Notice tone="crimson" text={problem} /> : null}
      {footer}
    </>
  );
  return <Sheet {...sheet} footer={foot || undefined} />;
}

export interface StayStepProps extends StepProps {
  stay: Assignment;
  name: string;
}
