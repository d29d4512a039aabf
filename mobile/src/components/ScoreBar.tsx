import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useThemeColors } from '../hooks/useThemeColors';
import { ProgressBar } from './ProgressBar';

export function ScoreBar({
  points,
  maxPoints,
}: {
  points: number;
  maxPoints: number;
}): ReactElement {
  const { scoreBarStart, scoreBarEnd } = useThemeColors();
  return (
    <ProgressBar percent={(100 * points) / maxPoints}>
      <LinearGradient
        colors={[scoreBarStart, scoreBarEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{ flex: 1 }}
      />
    </ProgressBar>
  );
}
