import type { ReactNode } from 'react';
import { Card } from '@/components/ui';
import type { StayLine } from '@/lib/settlement/day';
import { StayRow } from './stay-row';

export function StayList({ lines, nameless }: { lines: StayLine[]; nameless?: boolean }): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Card list>
      {lines.map((line) => (
        <StayRow key={line.stay.id} line={line} nameless={nameless} />
      ))}
    </Card>
  );
}
