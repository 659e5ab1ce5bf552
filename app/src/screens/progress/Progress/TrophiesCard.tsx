import {monthOf} from '@group-fitness/domain/dates';
import {entriesOfMonth} from '@group-fitness/domain/streak';
import {progressTowards, TROPHIES} from '@group-fitness/domain/trophies';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {TileGrid} from '../../../components/layout/TileGrid';
import type {MyProgress} from '../../../hooks/useProgress';
import {TrophyTile} from '../../../widgets/progress/TrophyTile';

export function TrophiesCard({progress}: {progress: MyProgress}): ReactElement {
  const {t} = useTranslation('progress');
  const thisMonth = entriesOfMonth(
    progress.recent.entries,
    monthOf(progress.today),
  );
  const shelf = TROPHIES.map(trophy => ({
    trophy,
    unlocked: progress.unlocked.includes(trophy.code),
  })).sort((a, b) => Number(b.unlocked) - Number(a.unlocked));

  return (
    <Card title={t('trophies.title')}>
      <TileGrid>
        {shelf.map(({trophy, unlocked}) => (
          <TrophyTile
            key={trophy.code}
            code={trophy.code}
            lockedAt={
              unlocked
                ? undefined
                : t('countOfGoal', {
                    done: progressTowards(trophy, progress, thisMonth),
                    goal: trophy.threshold,
                  })
            }
          />
        ))}
      </TileGrid>
    </Card>
  );
}
