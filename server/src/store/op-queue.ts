import {
  applyOp,
  refusal,
  tappedAt,
  type Op,
  type Outcome,
  type Refusal,
  type RefusalCode,
} from '@sro/domain';
import { isOutage } from '../database/outage';
import { notAMember } from './errors';
import { outcomeOf, type ReceiptRow } from './receipts';
import type { Turns } from './turns';
import type { Writing } from './writing';

/** An op to run, or a refusal to put on record under a `clientId` unless that op has already landed. */
export type Job = Op | { clientId: string; refusal: Refusal };

interface Submission {
  membershipId: string;
  jobs: Job[];
}

interface Waiting extends Submission {
  resolve(outcomes: Outcome[]): void;
  reject(error: unknown): void;
}

const OPS_A_COMMIT = 1000;
const UNIQUE_VIOLATION = '23505';

async function runJob(writing: Writing, membershipId: string, job: Job): Promise<Refusal | null> {
  if ('refusal' in job) return job.refusal;
  const { draft, now, stamp } = writing;
  const actor = draft.need('memberships', membershipId);
  const result = await writing.resolve(() => applyOp(draft, job, { actor, now, stamp }));
  if (!result.ok) return result.refusal;
  writing.accept(result.changes, {
    actorMembershipId: membershipId,
    clientId: job.clientId,
    opTable: job.table,
    action: job.name,
    tappedAt: tappedAt(job, now),
  });
  return null;
}

/** Each submission's outcomes, or null where its sender is no longer a member. */
async function runSubmissions(writing: Writing, submissions: Submission[]): Promise<(Outcome[] | null)[]> {
  const receipts = new Map(writing.earlierReceipts.map((row) => [row.membershipId + row.clientId, row]));
  const answers: (Outcome[] | null)[] = [];
  for (const { membershipId, jobs } of submissions) {
    if (!writing.draft.get('memberships', membershipId)?.active) {
      answers.push(null);
      continue;
    }
    const outcomes: Outcome[] = [];
    for (const job of jobs) {
      const { clientId } = job;
      let receipt: ReceiptRow | undefined = receipts.get(membershipId + clientId);
      if (!receipt) {
        const refusal = await runJob(writing, membershipId, job);
        receipt = { membershipId, clientId, updatedAt: writing.stamp, refusal };
        receipts.set(membershipId + clientId, receipt);
        writing.receipts.push(receipt);
      }
      outcomes.push(outcomeOf(receipt));
    }
    answers.push(outcomes);
  }
  return answers;
}

export type Submit = (membershipId: string, jobs: Job[]) => Promise<Outcome[]>;

/** Whatever waits for the store's next turn runs through the rules in order, and commits as one. */
export function createOpQueue(turns: Turns, report: (error: unknown) => void): Submit {
  let next: { waiting: Waiting[]; size: number } | undefined;

  async function commit(submissions: Submission[]): Promise<(Outcome[] | null)[]> {
    const clientIds = submissions.flatMap(({ jobs }) => jobs.map((job) => job.clientId));
    const run = (writing: Writing): Promise<(Outcome[] | null)[]> => runSubmissions(writing, submissions);
    return (await turns.writeFromMemory(run)) ?? turns.write(run, { clientIds });
  }

  /** An op that cannot be stored even alone is refused, so that it holds up neither its neighbours nor its device. */
  async function commitAlone(membershipId: string, job: Job): Promise<Outcome[]> {
    const [outcomes] = await commit([{ membershipId, jobs: [job] }]).catch((error: unknown) => {
      if (isOutage(error)) throw error;
      const code: RefusalCode =
        (error as { code?: string }).code === UNIQUE_VIOLATION ? 'duplicate_id' : 'not_stored';
      if (code === 'not_stored') report(error);
      return commit([{ membershipId, jobs: [{ clientId: job.clientId, refusal: refusal(code) }] }]);
    });
    if (!outcomes) throw notAMember();
    return outcomes;
  }

  async function commitOneByOne({ membershipId, jobs }: Submission): Promise<Outcome[]> {
    const outcomes: Outcome[] = [];
    for (const job of jobs) outcomes.push(...(await commitAlone(membershipId, job)));
    return outcomes;
  }

  async function flush(waiting: Waiting[]): Promise<void> {
    if (next?.waiting === waiting) next = undefined;
    try {
      const answers = await commit(waiting);
      // Answering a moment later lets the database start on the next commit meanwhile.
      setImmediate(() =>
        waiting.forEach(({ resolve, reject }, index) => {
          const outcomes = answers[index];
          if (outcomes) resolve(outcomes);
          else reject(notAMember());
        }),
      );
    } catch (error) {
      for (const each of waiting) {
        if (isOutage(error)) each.reject(error);
        else await commitOneByOne(each).then(each.resolve, each.reject);
      }
    }
  }

  return (membershipId, jobs) =>
    new Promise((resolve, reject) => {
      if (!next || next.size + jobs.length > OPS_A_COMMIT) {
        const waiting: Waiting[] = [];
        next = { waiting, size: 0 };
        void turns.enqueue(() => flush(waiting));
      }
      next.waiting.push({ membershipId, jobs, resolve, reject });
      next.size += jobs.length;
    });
}
