import type { ReactElement } from 'react';
import { Circle, Line, Rect, Svg } from 'react-native-svg';

import { useTheme } from '../../components/theme/ThemeProvider';
import type { ScaleKind } from '../../utils/content';
import {
  calculateAxisFraction,
  classifyZone,
  HIGH_THRESHOLD,
  LOW_THRESHOLD,
  MAX_MEAN,
  MIN_MEAN,
} from '../../utils/scoring';

export const PLOT_HEIGHT = 128;

const PLOT_PADDING = 8;
const MAX_MARKED_POINT_COUNT = 16;
const BANDS = [
  { upperMean: MAX_MEAN, lowerMean: HIGH_THRESHOLD },
  { upperMean: LOW_THRESHOLD, lowerMean: MIN_MEAN },
];

function calculateY(mean: number): number {
  return PLOT_PADDING + (1 - calculateAxisFraction(mean)) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

/** Centers each point in an equal column, and keeps the outermost markers inside the plot. */
function calculateX(index: number, pointCount: number): string {
  const marginPercent = Math.max(50 / pointCount, 4);
  return `${marginPercent + (index / (pointCount - 1)) * (100 - 2 * marginPercent)}%`;
}

export function TrendPlot({ kind, means }: { kind: ScaleKind; means: number[] }): ReactElement {
  const { colors } = useTheme();
  const points = means.map((mean, index) => ({
    x: calculateX(index, means.length),
    y: calculateY(mean),
  }));
  const markedPoints = points.length <= MAX_MARKED_POINT_COUNT ? points : points.slice(-1);

  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {BANDS.map(({ upperMean, lowerMean }) => (
        <Rect
          key={upperMean}
          width="100%"
          y={calculateY(upperMean)}
          height={calculateY(lowerMean) - calculateY(upperMean)}
          rx={6}
          fill={colors[`${classifyZone(kind, upperMean)}Tint`]}
        />
      ))}
      {points.map((end, index) => {
        const start = points[index - 1];
        return (
          start && (
            <Line
              key={end.x}
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
              stroke={colors.text}
              strokeWidth={2}
              strokeLinecap="round"
            />
          )
        );
      })}
      {markedPoints.map(point => (
        <Circle
          key={point.x}
          cx={point.x}
          cy={point.y}
          r={5}
          stroke={colors.text}
          strokeWidth={2}
          fill={point === points.at(-1) ? colors.text : colors.surface}
        />
      ))}
    </Svg>
  );
}
