import {
  memo,
  type ReactElement,
  startTransition,
  useEffect,
  useState,
} from 'react';
import {Celebrations} from '../screens/companions/Celebrations';
import {NoticeToasts} from '../screens/companions/NoticeToasts';
import {OfflineRolls} from '../screens/companions/OfflineRolls';
import {Reminders} from '../screens/companions/Reminders';
import {ErrorBoundary} from '../screens/frame/ErrorBoundary';
import {WithMe} from '../screens/frame/WithMe';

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
