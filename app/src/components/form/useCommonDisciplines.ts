import {useTranslation} from 'react-i18next';

const COMMON = [
  'combat',
  'danceFitness',
  'cycling',
  'functional',
  'dance',
  'yoga',
] as const;

/** The disciplines offered before a tribe has named its own. */
export function useCommonDisciplines(): string[] {
  const {t} = useTranslation('common');
  return COMMON.map(key => t(`disciplines.${key}`));
}
