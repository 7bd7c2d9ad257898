/** The sheets of the attendance board. */
export type Opened =
  | { kind: 'person' | 'stay'; id: string; date?: string }
  | { kind: 'team'; teamKey: string }
  | { kind: 'add' | 'filter' };

export type Open = (what: Opened) => void;
