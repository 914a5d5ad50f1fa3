import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { formatNumber } from '../../i18n';
import { colors, gradients } from '../../theme/tokens';
import { AppText } from '../common';
import type { BarExtent } from './barGeometry';

const BAR_HEIGHT = 14;

/** Keeps a score of zero visible. */
const MIN_BAR_WIDTH = 4;

/** The rest of the row holds the score. */
const TRACK_WIDTH_PERCENT = 86;

interface ScoreBarProps extends BarExtent {
  score: number;
}

export function ScoreBar({ score, start, end }: ScoreBarProps) {
  const gradientId = useId();
  const solidFill = score < 0 ? colors['danger-light'] : colors.muted;
  const axisPosition = score < 0 ? end : start;

  return (
    <View className="flex-row items-center gap-2">
      {axisPosition > 0 && (
        <View
          className="absolute -inset-y-0.5 w-px bg-muted"
          style={{ left: `${axisPosition * TRACK_WIDTH_PERCENT}%` }}
        />
      )}
      <View
        className="shrink"
        style={{
          marginLeft: `${start * TRACK_WIDTH_PERCENT}%`,
          width: `${(end - start) * TRACK_WIDTH_PERCENT}%`,
          minWidth: MIN_BAR_WIDTH,
        }}
      >
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset={0} stopColor={gradients.brand[0]} />
              <Stop offset={1} stopColor={gradients.brand[1]} />
            </LinearGradient>
          </Defs>
          <Rect
            width="100%"
            height={BAR_HEIGHT}
            rx={(score === 0 ? MIN_BAR_WIDTH : BAR_HEIGHT) / 2}
            fill={score > 0 ? `url(#${gradientId})` : solidFill}
          />
        </Svg>
      </View>
      <AppText variant="label" weight="bold" color={score < 0 ? 'danger' : 'foreground'}>
        {formatNumber(score)}
      </AppText>
    </View>
  );
}
