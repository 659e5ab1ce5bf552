import type {ClassEvent, LiveEvent} from '@group-fitness/domain/api/live';
import type {Rights} from '@group-fitness/domain/permissions';
import type {Audience, Signal} from '../bus';
import type {Channels} from './channels';
import type {Connection} from './connection';
import {createCrowds} from './crowd';
import {keepLatest, letterOf, staleLetters, type Letter} from './letters';
import type {Sender} from './sender';

const isStaff = (rights?: Rights): boolean =>
  rights !== undefined && rights.role !== 'student';

export interface Listeners {
  all: Set<Connection>;
  byUser: Channels<Connection>;
  byTribe: Channels<Connection>;
}

/** Gives the function that passes a signal on to the sockets that may hear it. */
export function createDelivery({
  all,
  byUser,
  byTribe,
}: Listeners): (signal: Signal) => void {
  const turnsOfCommit = createCrowds();

  const socketsOf = (userIds: string[]): Connection[] =>
    userIds.flatMap(userId => [...byUser.of(userId)]);

  /** `tell` is given a member's rights, or nothing for particular people. */
  function forEach(
    to: Audience,
    tell: (sender: Sender, rights?: Rights) => void,
  ): void {
    if ('userIds' in to) {
      for (const {sender} of socketsOf(to.userIds)) tell(sender);
      return;
    }
    for (const connection of byTribe.of(to.tribeId)) {
      const rights = connection.rights.get(to.tribeId);
      if (rights) tell(connection.sender, rights);
    }
  }

  function prompt(
    to: Audience,
    letterFor: (rights?: Rights) => Letter | undefined,
  ): void {
    forEach(to, (sender, rights) => {
      const letter = letterFor(rights);
      if (!letter) return;
      if (isStaff(rights)) sender.post(letter);
      else sender.postInTurn(letter, turnsOfCommit());
    });
  }

  // Commits that end together are merged once here, and not for each socket.
  const counts = new Map<string, Letter & {event: ClassEvent}>();
  function sendCounts(): void {
    for (const {event, ...letter} of counts.values()) {
      const changesRoll = event.type.startsWith('checkin.');
      forEach({tribeId: event.tribeId}, (sender, rights) =>
        changesRoll && isStaff(rights)
          ? sender.hurry(letter)
          : sender.post(letter),
      );
    }
    counts.clear();
  }

  function announce(to: Audience, event: LiveEvent): void {
    const letter = letterOf(event);
    if (!('classId' in event)) return prompt(to, () => letter);
    if (counts.size === 0) queueMicrotask(sendCounts);
    keepLatest(counts, {...letter, event});
  }

  function recheck(connections: Iterable<Connection>): void {
    for (const connection of connections) connection.recheck(turnsOfCommit());
  }

  return signal => {
    if (signal.kind === 'event') announce(signal.to, signal.event);
    if (signal.kind === 'changed')
      prompt(signal.to, staleLetters(signal.topics));
    if (signal.kind === 'access') recheck(socketsOf(signal.userIds));
    if (signal.kind === 'missed') recheck(all);
  };
}
