import type {ClassEvent, LiveEvent} from '@group-fitness/domain/api/live';
import type {
  PersonalTopic,
  Topic,
  TribeTopic,
} from '@group-fitness/domain/topics';
import type {Audience, Signal} from '../bus';
import type {EngineName} from './engine';
import type {Fence} from './fence';
import {QueryRunner} from './queryRunner';
import type {Step} from './statement';

type Concerned<Name extends Topic> = (Name extends TribeTopic
  ? {tribeId: string}
  : unknown) &
  (Name extends PersonalTopic ? {userIds: string[]} : unknown);

/** One atomic change, with what must be announced once it is committed. */
export class Transaction extends QueryRunner {
  readonly signals: Signal[] = [];
  private readonly topicsFor = new Map<string, Topic[]>();
  private readonly classEvents = new Map<string, ClassEvent[]>();

  constructor(
    engine: EngineName,
    private readonly fence: Fence,
    readonly now: number,
  ) {
    super(engine, async query => (await fence.run([query]))[0] as never);
  }

  /** Runs statements one after another, without a round trip to PostgreSQL between them. */
  async inOrder<Results extends unknown[]>(
    ...steps: {[Index in keyof Results]: Step<Results[Index]>}
  ): Promise<Results> {
    const answers = await this.fence.run(
      steps.map(step => step.query(this.engine)),
    );
    return answers.map(({rows}, index) =>
      steps[index]?.result(rows),
    ) as Results;
  }

  /** For a write whose answer nothing needs: it runs before whatever comes next, and takes no round trip of its own. */
  sendAlong(step: Step<unknown>): void {
    this.fence.unsent.push(step.query(this.engine));
  }

  publish(to: Audience, event: LiveEvent): void {
    this.signals.push({kind: 'event', to, event});
  }

  /** Tells a class's tribe its new counts. */
  classChanged(event: ClassEvent): void {
    const events = this.classEvents.get(event.tribeId) ?? [];
    events.push(event);
    this.classEvents.set(event.tribeId, events);
  }

  /** Runs the job of this name after the commit. */
  wake(name: Extract<Signal, {kind: 'job'}>['name']): void {
    this.signals.push({kind: 'job', name});
  }

  /** Everything to announce. A change to several classes is one message. */
  finish(): Signal[] {
    const lone: Signal[] = [];
    for (const [tribeId, events] of this.classEvents)
      if (new Set(events.map(({classId}) => classId)).size > 1)
        this.changed('counts', {tribeId});
      else
        for (const event of events)
          lone.push({kind: 'event', to: {tribeId}, event});
    return [...lone, ...this.signals];
  }

  /** Tells open apps what changed. `TOPICS` says which reads that affects, and for whom. */
  changed<Name extends Topic>(topic: Name, concerned: Concerned<Name>): void {
    const {tribeId, userIds = []} = concerned as {
      tribeId?: string;
      userIds?: string[];
    };
    if (tribeId) this.tell({tribeId}, tribeId, topic);
    if (userIds.length > 0)
      this.tell({userIds}, `people ${userIds.join()}`, topic);
  }

  /** Call when people's sign-ins, memberships or flags change. Their sockets follow, and their apps read everything again. */
  accessChanged(...userIds: string[]): void {
    this.signals.push({kind: 'access', userIds});
  }

  /** What one audience is told becomes one message. */
  private tell(to: Audience, key: string, topic: Topic): void {
    const topics = this.topicsFor.get(key) ?? [];
    if (topics.length === 0) {
      this.topicsFor.set(key, topics);
      this.signals.push({kind: 'changed', to, topics});
    }
    if (!topics.includes(topic)) topics.push(topic);
  }
}
