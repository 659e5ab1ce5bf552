import type {TrophyCode} from '@group-fitness/domain/trophies';
import {EMBLEMS} from '@group-fitness/domain/trophyEmblems';
import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useColors} from '../../utils/colors';

interface Props {
  code: TrophyCode;
  unlocked: boolean;
  size?: number;
}

export function TrophyArt({code, unlocked, size = 60}: Props): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Circle
        cx={32}
        cy={32}
        r={32}
        fill={unlocked ? colors.rewardRim : colors.page}
      />
      {unlocked && <Circle cx={32} cy={32} r={28} fill={colors.reward} />}
      <Path
        d={EMBLEMS[code]}
        fillRule="evenodd"
        fill={unlocked ? colors.inverse : colors.outline}
      />
    </Svg>
  );
}
