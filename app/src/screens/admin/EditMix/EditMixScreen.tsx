import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '../../../components/layout/Loaded';
import {Screen} from '../../../components/layout/Screen';
import {useOnce} from '../../../hooks/useOnce';
import {useRead} from '../../../hooks/useRead';
import {createMix, mixQuery, replaceMix} from '../../../services/mixes.api';
import {useFrame} from '../../../widgets/frame/useFrame';
import {MixForm} from './MixForm';

function SavedMixForm({id}: {id: string}): ReactElement {
  // Never from the cache: the form keeps the values that it starts with.
  const mix = useRead({...mixQuery(id), gcTime: 0});
  return (
    <Loaded card query={mix}>
      {saved => (
        <MixForm initial={saved} save={changed => replaceMix(id, changed)} />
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
  return (
    <Screen {...useFrame(t(mixId ? 'edit' : 'new'))}>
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
