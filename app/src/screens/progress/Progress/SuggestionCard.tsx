import {suggestClass} from '@group-fitness/domain/reminders';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {showToast} from '../../../components/overlays/toast';
import {useClassesWithTaps} from '../../../hooks/useClassesWithTaps';
import {useNow} from '../../../hooks/useNow';
import type {MyProgress} from '../../../hooks/useProgress';
import {ClassRow} from '../../../widgets/classes/ClassRow';

export function SuggestionCard({
  progress: {week, recent},
}: {
  progress: MyProgress;
}): ReactNode {
  const {t} = useTranslation('progress');
  const classes = useClassesWithTaps(recent.entries);
  const suggestion = suggestClass(week, classes ?? [], useNow());
  if (!suggestion) return null;
  const {short, bookable} = suggestion;
  const words =
    bookable < short
      ? {
          title: t('suggestion.few', {count: bookable}),
          subtitle: t('suggestion.fewHint', {short}),
        }
      : {title: t('suggestion.title', {count: short})};

  return (
    <Card {...words}>
      <ClassRow
        key={suggestion.session.id}
        session={suggestion.session}
        onBooked={({discipline}) =>
          showToast(t('suggestion.booked', {discipline}))
        }
      />
    </Card>
  );
}
