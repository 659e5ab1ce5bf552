import {Refusal} from './refusal';

interface Lane {
  inside: number;
  waiting: (() => void)[];
}

/** Lets so many of each key in at once, in the order that they came, so that one key's crowd delays no other. */
export class Lanes {
  private readonly lanes = new Map<string, Lane>();

  constructor(
    private readonly width: number,
    private readonly maxWaiting = Infinity,
  ) {}

  /** Gives a promise only if it must wait. Either way, `leave` must follow. */
  enter(key: string): Promise<void> | undefined {
    const lane = this.lanes.get(key) ?? {inside: 0, waiting: []};
    this.lanes.set(key, lane);
    if (lane.inside < this.width) return void lane.inside++;
    if (lane.waiting.length >= this.maxWaiting)
      throw new Refusal('too_many_requests');
    return new Promise(resolve => lane.waiting.push(resolve));
  }

  leave(key: string): void {
    const lane = this.lanes.get(key);
    const next = lane?.waiting.shift();
    if (next) next();
    else if (lane && --lane.inside === 0) this.lanes.delete(key);
  }

  async run<Result>(key: string, work: () => Result): Promise<Awaited<Result>> {
    await this.enter(key);
    try {
      return await work();
    } finally {
      this.leave(key);
    }
  }
}
