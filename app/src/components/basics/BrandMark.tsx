import type {ReactElement} from 'react';
import {Icon} from './Icon';

export function BrandMark({size = 26}: {size?: number}): ReactElement {
  return <Icon name="lightning-bolt-circle" size={size} color="progress" />;
}
