import type {TrophyCode} from '@group-fitness/domain/trophies';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Tile} from '../../components/layout/Tile';
import {dotted} from '../../utils/format';
import {TrophyArt} from './TrophyArt';

interface Props {
  code: TrophyCode;
  /** How far along a locked trophy is, such as "38 of 50". */
  lockedAt?: string;
}

export function TrophyTile({code, lockedAt}: Props): ReactElement {
  const {t} = useTranslation('progress');
  const title = t(`trophies.${code}`);
  // The monthly summary beside it counts the disciplines of classes alone.
  const counts = code === 'disciplines_3' && t('trophies.withWorkouts');

  return (
    <Tile
      art={<TrophyArt code={code} unlocked={!lockedAt} />}
      label={title}
      caption={dotted(lockedAt, counts)}
      aria-label={dotted(title, lockedAt ?? t('trophies.unlocked'), counts)}
    />
  );
}
