import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {MemberPicker} from '../members/MemberPicker';
import {ChangeSheet, type Intent} from './ChangeSheet';
import type {RollLine} from './rollLines';

export type OpenSheet = (intent: Intent | 'choosing') => void;

interface Props {
  ref: Ref<OpenSheet>;
  session: ClassSession;
  present: readonly RollLine[];
}

/** Asks who and why. It holds its own state, so that opening a sheet does not redraw the list. */
export function RollSheets({ref, session, present}: Props): ReactNode {
  const {t} = useTranslation('attendance');
  const [intent, setIntent] = useState<Intent | 'choosing' | null>(null);
  useImperativeHandle(ref, () => setIntent, []);
  const close = useCallback(() => setIntent(null), []);

  return intent === 'choosing' ? (
    <MemberPicker
      tribeId={session.tribeId}
      title={t('add.someone')}
      offers={({userId}) =>
        !present.some(({person}) => person.userId === userId)
      }
      onPick={({userId, name, label}) =>
        setIntent({userId, name, label, action: 'add'})
      }
      onClose={close}
    />
  ) : (
    intent && <ChangeSheet session={session} intent={intent} onClose={close} />
  );
}
