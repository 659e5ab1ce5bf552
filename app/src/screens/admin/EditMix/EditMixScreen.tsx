import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '../../../components/layout/Loaded';
import {Screen} from '../../../components/layout/Screen';
import {useTribe} from '../../../hooks/useMe';
import {useOnce} from '../../../hooks/useOnce';
import {useRead} from '../../../hooks/useRead';
import {changeMix, createMix, mixQuery} from '../../../services/mixes.api';
import {mayWriteIn} from '../../../widgets/admin/adminTabs';
import {LockedScreen} from '../../../widgets/admin/LockedScreen';
import {useFrame} from '../../../widgets/frame/useFrame';
import {MixForm} from './MixForm';

function SavedMixForm({id}: {id: string}): ReactElement {
  // Never from the cache: the form keeps the values that it starts with.
  const mix = useRead({...mixQuery(id), gcTime: 0});
  return (
    <Loaded card query={mix}>
      {saved => (
        <MixForm
          initial={saved}
          save={(_, changes) => changeMix(id, changes)}
        />
      )}
    </Loaded>
  );
}

export function EditMixScreen({
  route,
}: StaticScreenProps<{tribeId: string; mixId?: string}>): ReactElement {
  const {tribeId, mixId} = route.params;
  const {t} = useTranslation('mixes');

  const once = useOnce();
  const frame = useFrame(t(mixId ? 'edit' : 'new'));
  const tribe = useTribe(tribeId);
  if (!tribe || !mayWriteIn(tribe, 'mixes'))
    return <LockedScreen frame={frame} />;

  return (
    <Screen {...frame}>
      {mixId ? (
        <SavedMixForm id={mixId} />
      ) : (
        <MixForm
          initial={{title: '', playlistUrl: null, tracks: []}}
          save={mix => once(id => createMix(tribeId, id, mix))}
        />
      )}
    </Screen>
  );
}
