/** 05:56 in Seoul, so that the business day turns midway. */
const START = Date.parse('2027-01-08T20:56:00Z');

interface Event {
  at: number;
  task(): unknown;
}

/** Virtual time. Events run one at a time, and each is awaited, so a seed always gives the same schedule. */
export class Timeline {
  now = START;
  private events: Event[] = [];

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
