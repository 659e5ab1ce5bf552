import {Fragment, type ReactElement} from 'react';
import ContentLoader, {Circle, Rect} from 'react-content-loader/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useColors} from '../../utils/colors';

const ROW_HEIGHT = 60;

/** Grey rows that hold a list's place, inside a card, while it loads. */
export function Skeleton({rows = 3}: {rows?: number}): ReactElement {
  const colors = useColors();
  const {t} = useTranslation('common');
  const still = useReducedMotion();
  const tops = Array.from({length: rows}, (_, row) => row * ROW_HEIGHT);

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ContentLoader
        animate={!still}
        width="100%"
        height={rows * ROW_HEIGHT}
        backgroundColor={colors.page}
        foregroundColor={colors.tile}>
        {tops.map(top => (
          <Fragment key={top}>
            <Circle cx={20} cy={top + 30} r={20} />
            <Rect x={52} y={top + 14} width="55%" height={13} rx={6} />
            <Rect x={52} y={top + 35} width="35%" height={11} rx={5} />
          </Fragment>
        ))}
      </ContentLoader>
    </View>
  );
}
