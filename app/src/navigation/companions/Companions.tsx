import {
  memo,
  startTransition,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import {ErrorBoundary} from '../../widgets/frame/ErrorBoundary';
import {WithMe} from '../../widgets/frame/WithMe';
import {Celebrations} from './Celebrations';
import {NoticeToasts} from './NoticeToasts';
import {OfflineRolls} from './OfflineRolls';
import {Reminders} from './Reminders';

const COMPANIONS = [Celebrations, NoticeToasts, OfflineRolls, Reminders];

/** What runs for as long as someone is signed in, whichever screen shows. */
export const Companions = memo(function Companions(): ReactElement | null {
  // They wait for the first screen, and may then navigate as they mount.
  const [mounted, setMounted] = useState(false);
  useEffect(() => startTransition(() => setMounted(true)), []);
  if (!mounted) return null;

  return (
    <WithMe silent>
      {COMPANIONS.map((Companion, index) => (
        <ErrorBoundary key={index} silent>
          <Companion />
        </ErrorBoundary>
      ))}
    </WithMe>
  );
});
