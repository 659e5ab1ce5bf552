import type {Roll} from '@group-fitness/domain/api/attendance';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {wasAddedLater} from '@group-fitness/domain/attendance';
import {windowState} from '@group-fitness/domain/checkIn';
import {namesakeTags} from '@group-fitness/domain/namesakes';
import {featureAccess} from '@group-fitness/domain/plans';
import {classTimes} from '@group-fitness/domain/schedule';
import {hasWords, searchKey, searchWords} from '@group-fitness/domain/search';
import {tidyLine} from '@group-fitness/domain/text';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {RingHero} from '../../components/charts/RingHero';
import {SearchField} from '../../components/controls/SearchField';
import {EmptyState} from '../../components/layout/EmptyState';
import {ListScreen} from '../../components/layout/ListScreen';
import type {LoadState} from '../../components/layout/loadState';
import type {FrameProps} from '../../components/layout/ScreenFrame';
import {useNow} from '../../hooks/useNow';
import {useQueue} from '../../hooks/useQueue';
import {useRead} from '../../hooks/useRead';
import {rosterQuery} from '../../services/members.api';
import {ConfirmWalkIn} from './ConfirmWalkIn';
import {RollActions} from './RollActions';
import {RollHeader} from './RollHeader';
import {rollLines, type RollLine} from './rollLines';
import {AbsentRow, PresentRow} from './RollRow';
import {RollSheets, type OpenSheet} from './RollSheets';

const SEARCH_FROM = 10;

export interface RollSurroundings {
  frame: FrameProps;
  onChoose?: () => void;
  /** Staff have begun to search or change the list. */
  onWork?: () => void;
  /** A first line, such as a pointer to another class. */
  notice?: ReactNode;
  /** A last card. */
  below?: ReactNode;
}

interface Props extends RollSurroundings {
  roll: Roll;
  tribe: MyTribe;
  query: LoadState;
}

export function RollList({
  roll,
  tribe,
  query,
  frame,
  onChoose,
  onWork,
  notice,
  below,
}: Props): ReactElement {
  const {t} = useTranslation(['attendance', 'common']);
  const now = useNow();
  const session = roll.class;
  const manual = featureAccess(tribe, 'manualAttendance') === 'full';
  const roster = useRead({...rosterQuery(tribe.id), enabled: manual}).data
    ?.items;
  const queue = useQueue('rollChange');
  const changes = useMemo(
    () => queue.filter(({payload}) => payload.classId === session.id),
    [queue, session.id],
  );
  const [search, setSearch] = useState('');
  const sheets = useRef<OpenSheet>(null);
  const openSheet = useLatestCallback<OpenSheet>(intent => {
    onWork?.();
    sheets.current?.(intent);
  });
  const addSomeone = useCallback(() => openSheet('choosing'), [openSheet]);

  const {present, notIn, waiting, others} = useMemo(
    () => rollLines(roll, changes, roster ?? []),
    [roll, changes, roster],
  );
  const tags = useMemo(
    () =>
      namesakeTags([
        ...roll.items,
        ...roll.notIn,
        ...roll.waiting,
        ...(roster ?? []),
      ]),
    [roll, roster],
  );
  const students = present.filter(({person}) => !person.isStaff);
  const walkIns = students.filter(({person}) => person.walkIn).length;
  const stage = windowState(classTimes(session), now);
  const mayAdd = manual && stage !== 'before' && session.cancelledAt === null;
  const lines: RollLine[] = [...present, ...notIn, ...waiting];
  const wanted = searchWords(search);
  const searching = tidyLine(search) !== '';
  const searchable = useMemo(
    () =>
      searching
        ? [...present, ...notIn, ...waiting, ...(mayAdd ? others : [])].map(
            line => ({...line, words: searchKey(line.person.name)}),
          )
        : [],
    [searching, present, notIn, waiting, others, mayAdd],
  );
  const sections = {
    in: '',
    notIn: t(stage === 'closed' ? 'sections.missed' : 'sections.notIn', {
      count: notIn.length,
    }),
    waiting: t('sections.waiting', {count: waiting.length}),
    other: t('sections.other'),
  };

  const row = (line: RollLine): ReactElement =>
    line.group === 'in' ? (
      <>
        <PresentRow
          {...line.person}
          unsent={line.unsent}
          addedLater={wasAddedLater(
            {...line.person, at: Date.parse(line.person.at)},
            classTimes(session),
          )}
          tag={tags.get(line.person.userId)}
          zone={session.timezone}
          onChange={manual ? openSheet : undefined}
        />
        {/* Confirming opens the photos and changes nothing else. */}
        {line.person.unconfirmed &&
          featureAccess(tribe, 'photos') === 'full' && (
            <ConfirmWalkIn classId={session.id} person={line.person} />
          )}
      </>
    ) : (
      <AbsentRow
        {...line.person}
        tag={tags.get(line.person.userId)}
        zone={session.timezone}
        onChange={mayAdd ? openSheet : undefined}
      />
    );

  return (
    <>
      <ListScreen
        {...frame}
        hero={
          <RingHero
            progress={
              students.length / Math.max(1, students.length + notIn.length)
            }
            value={String(students.length)}
            caption={t('checkedIn')}
            left={{value: session.bookedCount, caption: t('booked')}}
            right={{value: walkIns, caption: t('walkIns', {count: walkIns})}}
          />
        }
        listHeader={
          <>
            <RollHeader
              session={session}
              reactions={roll.reactions}
              now={now}
              onChoose={onChoose}
            />
            {notice}
            {(lines.length >= SEARCH_FROM || !!search) && (
              <SearchField
                label={t('search')}
                value={search}
                onChange={text => {
                  onWork?.();
                  setSearch(text);
                }}
              />
            )}
          </>
        }
        query={query}
        items={
          searching
            ? searchable.filter(({words}) => hasWords(words, wanted))
            : lines
        }
        keyOf={({person}) => person.userId}
        sectionOf={({group}) => sections[group]}
        renderItem={row}
        empty={
          searching ? (
            <EmptyState icon="magnify" title={t('common:noMatches')} />
          ) : (
            <EmptyState
              icon="account-clock-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          )
        }
        below={
          <>
            <RollActions
              tribe={tribe}
              session={session}
              now={now}
              onAddSomeone={mayAdd ? addSomeone : undefined}
            />
            {below}
          </>
        }
      />
      <RollSheets ref={sheets} session={session} present={present} />
    </>
  );
}
