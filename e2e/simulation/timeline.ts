/** 06:00 in Seoul. */
export const DAY_TURNS = Date.parse('2027-01-08T21:00:00Z');

interface Event {
  at: number;
  task(): unknown;
}

/** Virtual time. Events run one at a time, and each is awaited, so a seed always gives the same schedule. */
export class Timeline {
  private events: Event[] = [];

  constructor(public now: number) {}

  after(ms: number, task: () => unknown): () => void {
    const event = { at: this.now + ms, task };
    this.events.splice(this.events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
    return () => void (this.events = this.events.filter((other) => other !== event));
  }

  async pass(ms: number): Promise<void> {
    const end = this.now + ms;
    for (;;) {
      await new Promise(setImmediate);
      const [event] = this.events;
      if (!event || event.at > end) break;
      this.events.shift();
      this.now = event.at;
      await event.task();
    }
    this.now = end;
  }
}
