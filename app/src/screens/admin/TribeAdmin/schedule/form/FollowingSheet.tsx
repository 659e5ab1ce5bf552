import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {instantOf} from '@group-fitness/domain/time';
import {
  CLASS_FIELDS,
  joinLocal,
  type ClassField,
  type ClassPlan,
} from '@group-fitness/domain/timetable';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Stack} from '../../../../../components/basics/Stack';
import {Text} from '../../../../../components/basics/Text';
import {times} from '../../../../../components/basics/times';
import {Button} from '../../../../../components/controls/Button';
import {CheckRow} from '../../../../../components/controls/CheckRow';
import {Banner} from '../../../../../components/layout/Banner';
import {Loaded} from '../../../../../components/layout/Loaded';
import {Rows} from '../../../../../components/layout/Rows';
import {SectionTitle} from '../../../../../components/layout/SectionTitle';
import {Sheet} from '../../../../../components/overlays/Sheet';
import {i18n} from '../../../../../core/i18n';
import {useWrite} from '../../../../../hooks/useWrite';
import type {Reply} from '../../../../../services/http';
import {
  changeClass,
  previewEdit,
  type ClassEditInput,
} from '../../../../../services/schedule.api';
import {dateLabel, dotted} from '../../../../../utils/format';
import {clashText} from './warnings';

export interface Review {
  /** The form as it stands, and the part of it that was just changed. */
  plan: ClassPlan;
  changes: Partial<ClassPlan>;
  /** Of the fields that start ticked. */
  preview: Reply<'POST /classes/:id/edit-preview'>;
}

interface Props {
  session: ClassSession;
  review: Review;
  onSaved: (session: ClassSession) => void;
  onClose: () => void;
}

function valueText(plan: ClassPlan, field: ClassField, zone: string): string {
  if (field === 'localDate') return dateLabel(plan.localDate, 'fullWeekday');
  if (field === 'localTime')
    return times.clock(instantOf(joinLocal(plan), zone), zone);
  return String(plan[field]) || i18n.t('schedule:following.none');
}

/** Shows what "all following" will do, and lets staff choose the fields that later weeks take. */
export function FollowingSheet({
  session: {id, timezone},
  review: {plan, changes, preview: first},
  onSaved,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const changed = CLASS_FIELDS.filter(field => field in changes);
  const offered = CLASS_FIELDS.filter(
    field => field in changes || first.differing.includes(field),
  );
  const [asRule, setAsRule] = useState(changed.length > 0 ? changed : offered);
  const bodyWith = (fields: ClassField[]): ClassEditInput => ({
    ...changes,
    scope: 'following',
    asRule: fields,
  });
  const asked = useMutation({
    mutationFn: (fields: ClassField[]) => previewEdit(id, bodyWith(fields)),
  });
  const preview = asked.isIdle ? first : asked.data;
  const save = useWrite(() => changeClass(id, bodyWith(asRule)), {
    onSuccess: onSaved,
  });
  const tick = (field: ClassField, checked: boolean): void => {
    const fields = offered.filter(each =>
      each === field ? checked : asRule.includes(each),
    );
    setAsRule(fields);
    asked.mutate(fields);
  };

  return (
    <Sheet
      visible
      title={t('following.title')}
      subtitle={t(offered.length > 0 ? 'following.hint' : 'following.nothing')}
      onClose={onClose}>
      <Rows>
        {offered.map(field => (
          <CheckRow
            key={field}
            label={t('following.field', {
              field: t(`fields.${field}`),
              value: valueText(plan, field, timezone),
            })}
            detail={t(
              asRule.includes(field)
                ? 'following.ticked'
                : 'following.unticked',
            )}
            checked={asRule.includes(field)}
            onChange={checked => tick(field, checked)}
          />
        ))}
      </Rows>
      <SectionTitle title={t('following.dates')} />
      <Loaded
        query={{
          data: preview,
          error: asked.error,
          refetch: () => asked.mutate(asRule),
        }}
        rows={2}>
        {({next, told, clash}) => (
          <>
            <Stack gap="xs">
              {next.map(({startsAt, cancelled}, index) => (
                <Text key={index} color={cancelled ? 'muted' : 'text'}>
                  {dotted(
                    times.dayAndTime(startsAt, timezone),
                    cancelled && t('cancelled'),
                  )}
                </Text>
              ))}
            </Stack>
            {clash && (
              <Banner tint="warning" message={clashText(clash, timezone)} />
            )}
            <Banner
              icon="bell-outline"
              message={
                told > 0
                  ? t('following.told', {count: told})
                  : t('following.nobodyTold')
              }
            />
          </>
        )}
      </Loaded>
      <Button
        label={t('following.save')}
        disabled={changed.length + asRule.length === 0}
        busy={save.isPending}
        onPress={() => save.mutate()}
      />
    </Sheet>
  );
}
