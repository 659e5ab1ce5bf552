import {accounts} from './001-accounts';
import {tribes} from './002-tribes';
import {classes} from './003-classes';
import {progress} from './004-progress';
import {photos} from './005-photos';
import {publicProfile} from './006-publicProfile';
import {billing} from './007-billing';
import {fees} from './008-fees';
import {mixes} from './009-mixes';
import {community} from './010-community';
import {moderation} from './011-moderation';
import {leaving} from './012-leaving';
import {doneWrites} from './013-doneWrites';
import {commandSignals} from './014-commandSignals';
import {facts} from './015-facts';
import {passwordSetAt} from './016-passwordSetAt';
import {searchKeys} from './017-searchKeys';
import {lastingFees} from './018-lastingFees';
import {inheritedPlan} from './019-inheritedPlan';
import {lateEntries} from './020-lateEntries';
import {emailChanges} from './021-emailChanges';
import {timetable} from './022-timetable';
import {backgroundWork} from './023-backgroundWork';
import {recovery} from './024-recovery';
import type {Migration} from './ddl';

/** Applied in this order. A released migration never changes: add another. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-tribes': tribes,
  '003-classes': classes,
  '004-progress': progress,
  '005-photos': photos,
  '006-publicProfile': publicProfile,
  '007-billing': billing,
  '008-fees': fees,
  '009-mixes': mixes,
  '010-community': community,
  '011-moderation': moderation,
  '012-leaving': leaving,
  '013-doneWrites': doneWrites,
  '014-commandSignals': commandSignals,
  '015-facts': facts,
  '016-passwordSetAt': passwordSetAt,
  '017-searchKeys': searchKeys,
  '018-lastingFees': lastingFees,
  '019-inheritedPlan': inheritedPlan,
  '020-lateEntries': lateEntries,
  '021-emailChanges': emailChanges,
  '022-timetable': timetable,
  '023-backgroundWork': backgroundWork,
  '024-recovery': recovery,
};
