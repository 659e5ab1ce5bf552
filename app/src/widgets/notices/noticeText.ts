import type {Notice} from '@group-fitness/domain/api/notices';
import {noticeParams} from '@group-fitness/domain/notices';
import {i18n} from '../../core/i18n';

// Which blanks there are depends on the kind, which only the server's reply tells.
const translate = i18n.t as (
  key: string,
  options: {replace: Notice['params']},
) => string;

export function noticeText(
  {kind, facts, params}: Notice,
  part: 'title' | 'body',
): string {
  return translate(`notices:${kind}.${part}`, {
    replace: {...noticeParams(kind, facts ?? {}), ...(!facts && params)},
  });
}
