import {formatDate} from '@group-fitness/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FigurePair} from '../../components/charts/FigurePair';

interface Props {
  month: {id: string; classes: number; disciplines: number};
}

export function MonthFigures({month}: Props): ReactElement {
  const {t} = useTranslation('progress');
  const name = formatDate(month.id, t('month.namePattern'));

  return (
    <FigurePair
      left={{label: t('month.classesIn', {month: name}), value: month.classes}}
      right={{label: t('month.disciplines'), value: month.disciplines}}
    />
  );
}
