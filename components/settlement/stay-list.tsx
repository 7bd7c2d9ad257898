import { useState, type ReactNode } from 'react';
import { StaySheet } from '@/components/board/stay-sheet';
import { Card } from '@/components/ui';
import type { StayLine } from '@/lib/settlement/day';
import { StayRow } from './stay-row';

/** Stays that each open their arithmetic and corrections. */
export function StayList({ lines, nameless }: { lines: StayLine[]; nameless?: boolean }): ReactNode {
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <>
      {lines.length > 0 && (
        <Card list>
          {lines.map((line) => (
            <StayRow key={line.stay.id} line={line} nameless={nameless} onOpen={setOpenId} />
          ))}
        </Card>
      )}
      {openId && <StaySheet assignmentId={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}
