import type {ReactNode} from 'react';
import {useProgress} from '../../hooks/useProgress';
import {Celebration} from './Celebration';

/** Marks a met goal or a new trophy on whichever screen it happens. */
export function Celebrations(): ReactNode {
  const {data: progress} = useProgress();
  return progress ? <Celebration progress={progress} /> : null;
}
