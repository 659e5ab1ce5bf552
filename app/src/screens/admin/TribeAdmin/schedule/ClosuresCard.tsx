import type {Closure} from '@group-fitness/domain/api/schedule';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconDisc} from '../../../../components/basics/IconDisc';
import {Button} from '../../../../components/controls/Button';
import {Card} from '../../../../components/layout/Card';
import {ListRow} from '../../../../components/layout/ListRow';
import {Rows} from '../../../../components/layout/Rows';
import {showToast} from '../../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../../hooks/useConfirmedWrite';
import {removeClosure} from '../../../../services/schedule.api';
import {dateLabel} from '../../../../utils/format';
import {COLUMN_WIDTH} from '../../../../utils/sizes';

interface Props {
  /** Those that are not over. */
  closures: Closure[];
  onAdd: () => void;
}

function ClosureRow({
  closure: {id, from, to, reason},
}: {
  closure: Closure;
}): ReactElement {
  const {t} = useTranslation('schedule');
  const dates =
    from === to
      ? dateLabel(from, 'date')
      : t('range', {
          from: dateLabel(from, 'dayOfMonth'),
          to: dateLabel(to, 'date'),
        });
  const reopen = useConfirmedWrite(removeClosure, {
    question: {
      title: t('dates.reopenQuestion', {dates}),
      message: t('dates.reopenHint'),
      confirmLabel: t('dates.reopen'),
      destructive: false,
    },
    onSuccess: () => showToast(t('dates.reopened')),
  });
  return (
    <ListRow
      leading={<IconDisc icon="beach" tint="warning" />}
      title={dates}
      subtitle={reason}
      trailing={
        <Button
          size="small"
          variant="outline"
          label={t('dates.reopen')}
          aria-label={t('dates.reopenDates', {dates})}
          busy={reopen.isPending}
          onPress={() => reopen.ask(id)}
        />
      }
    />
  );
}

export function ClosuresCard({closures, onAdd}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  return (
    <Card
      title={closures.length > 0 ? t('dates.title') : undefined}
      style={styles.card}>
      {closures.length > 0 && (
        <Rows>
          {closures.map(closure => (
            <ClosureRow key={closure.id} closure={closure} />
          ))}
        </Rows>
      )}
      <Button
        variant="outline"
        icon="beach"
        label={t('dates.open')}
        onPress={onAdd}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
});
