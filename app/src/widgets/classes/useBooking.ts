import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {WAITLIST_CUTOFF} from '@group-fitness/domain/schedule';
import {HOUR} from '@group-fitness/domain/time';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {announce} from '../../components/basics/announce';
import {confirm} from '../../components/overlays/confirm';
import {showToast} from '../../components/overlays/toast';
import {isCutOff} from '../../core/connection';
import {followWrite} from '../../hooks/writeOutcome';
import {
  bookClass,
  cancelBooking,
  joinWaitlist,
  leaveWaitlist,
} from '../../services/booking.api';
import {codeText} from '../../utils/apiError';

const WRITES = {
  book: bookClass,
  cancel: cancelBooking,
  join: joinWaitlist,
  leave: leaveWaitlist,
};
type Step = keyof typeof WRITES;

interface Booking {
  /** What I hold. Giving up shows at once; a place shows only once the server has given it. */
  held: ClassSession['myBooking'];
  busy: boolean;
  book: () => Promise<void>;
  cancel: () => Promise<void>;
  leave: () => Promise<void>;
}

export function useBooking(
  session: ClassSession,
  onBooked?: (session: ClassSession) => void,
): Booking {
  const {id, myBooking, placesLeft} = session;
  const {t} = useTranslation('today');
  // Set in the tap itself: a mutation's state would reach the row a frame later.
  const [underWay, setUnderWay] = useState<Step>();

  async function take(step: Step): Promise<void> {
    if (isCutOff()) return showToast(codeText('offline'), {kind: 'error'});
    setUnderWay(step);
    await followWrite(WRITES[step](id), {
      onSuccess() {
        if (step === 'book' && onBooked) onBooked(session);
        else if (step === 'cancel')
          showToast(t('done.cancel'), {
            detail: session.discipline,
            onUndo: () => take('book'),
          });
        else announce(t(`done.${step}`));
      },
      onRefusal: {class_full: () => void offerWaitlist()},
    });
    setUnderWay(undefined);
  }

  async function offerWaitlist(): Promise<void> {
    const agreed = await confirm({
      title: t('full.title'),
      message: t('full.message', {hours: WAITLIST_CUTOFF / HOUR}),
      confirmLabel: t('full.join'),
    });
    if (agreed) await take('join');
  }

  const mayLose = (what: 'giveUp' | 'leaveLine'): Promise<boolean> =>
    confirm({
      title: t(`${what}.title`),
      message: t(`${what}.message`),
      confirmLabel: t(`${what}.confirm`),
      cancelLabel: t('giveUp.keep'),
      destructive: true,
    });

  return {
    held: underWay === 'cancel' || underWay === 'leave' ? null : myBooking,
    busy: underWay !== undefined,
    book: () => take('book'),
    async cancel() {
      if (placesLeft > 0 || (await mayLose('giveUp'))) await take('cancel');
    },
    async leave() {
      if (await mayLose('leaveLine')) await take('leave');
    },
  };
}
