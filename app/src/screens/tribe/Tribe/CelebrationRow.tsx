import type {Celebration} from '@group-fitness/domain/api/community';
import {TROPHIES} from '@group-fitness/domain/trophies';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../components/basics/IconDisc';
import {Text} from '../../../components/basics/Text';
import {ListRow} from '../../../components/layout/ListRow';
import {tints} from '../../../utils/colors';
import {TrophyArt} from '../../../widgets/progress/TrophyArt';

const DISCS = {
  birthday: {icon: 'cake-variant', tint: 'info'},
  anniversary: {icon: 'calendar-heart', tint: 'success'},
  tribeAnniversary: {icon: 'party-popper', tint: 'success'},
  streak: {icon: 'fire', tint: 'warning'},
  trophy: {icon: 'trophy', tint: 'warning'},
} as const;

interface Props extends Celebration {
  kind: keyof typeof DISCS;
  caption: string;
}

export function CelebrationRow({
  kind,
  name,
  detail,
  facts,
  caption,
}: Props): ReactElement {
  const {t} = useTranslation(['community', 'progress']);
  // A newer server may name a trophy that this build has no art or words for.
  const trophy = TROPHIES.find(({code}) => code === facts.trophy);
  const title = trophy ? t(`progress:trophies.${trophy.code}`) : detail;

  return (
    <ListRow
      leading={
        trophy ? (
          <TrophyArt code={trophy.code} unlocked size={40} />
        ) : (
          <IconDisc {...DISCS[kind]} />
        )
      }
      title={name}
      subtitle={
        <>
          <Text variant="tag" color={tints[DISCS[kind].tint].ink}>
            {t(`celebration.${kind}`, {count: facts.count ?? 0, title})}
          </Text>
          {` · ${caption}`}
        </>
      }
    />
  );
}
