import {TROPHIES} from '@group-fitness/domain/trophies';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/basics/Avatar';
import {Stack} from '../../../components/basics/Stack';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {TileGrid} from '../../../components/layout/TileGrid';
import {showToast} from '../../../components/overlays/toast';
import {openLink} from '../../../hooks/openLink';
import {useWrite} from '../../../hooks/useWrite';
import type {Reply} from '../../../services/http';
import {refreshFigures} from '../../../services/publicProfile.api';
import {MyAvatar} from '../../../widgets/account/MyAvatar';
import {MonthFigures} from '../../../widgets/progress/MonthFigures';
import {TrophyTile} from '../../../widgets/progress/TrophyTile';
import {StreakFigure} from './StreakFigure';

interface Props {
  view: Reply<'GET /me/public-profile/preview'>;
  url: string;
}

export function StrangerCard({
  view: {name, avatarId, streak, month, trophies},
  url,
}: Props): ReactElement {
  const {t} = useTranslation('publicProfile');
  const refresh = useWrite(refreshFigures, {
    onSuccess: () => showToast(t('updated')),
  });

  return (
    <Card title={t('strangerSees')}>
      <Stack centered>
        {avatarId ? <MyAvatar size={96} /> : <Avatar name={name} size={96} />}
        <Text variant="title" centered>
          {name}
        </Text>
      </Stack>
      {streak && <StreakFigure {...streak} />}
      {month && <MonthFigures month={month} />}
      {trophies?.length === 0 && (
        <Text color="muted" centered>
          {t('noTrophies')}
        </Text>
      )}
      {!!trophies?.length && (
        <TileGrid>
          {TROPHIES.filter(({code}) =>
            trophies.some(won => won.code === code),
          ).map(({code}) => (
            <TrophyTile key={code} code={code} />
          ))}
        </TileGrid>
      )}
      <Text variant="caption">{t('figuresHint')}</Text>
      <Button
        variant="outline"
        icon="open-in-new"
        label={t('open')}
        onPress={() => openLink(url)}
      />
      <Button
        variant="text"
        label={t('update')}
        busy={refresh.isPending}
        onPress={() => refresh.mutate()}
      />
    </Card>
  );
}
