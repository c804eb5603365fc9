import { formatMonth, monthNameOf } from '@mlm/books/text/days';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text } from 'react-native-svg';
import { COLUMN_WIDTH, space, textStyles } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';

const HEIGHT = 180;
const PLOT = { top: 22, bottom: HEIGHT - 42, side: 14 };
const MOST_LABELS = 6;
const MOST_DOTS = 24;

// The line itself. The zero line is always in view, so a loss reads as a dip below it.
export default function NetLine({ points, format }) {
  const palette = usePalette();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 4 * space.page;
  const nets = points.map((point) => point.net);
  const [high, low] = [Math.max(0, ...nets), Math.min(0, ...nets)];
  const x = (index) => PLOT.side + (index * (width - 2 * PLOT.side)) / (points.length - 1);
  const y = (net) =>
    PLOT.top + (high === low ? 0.5 : (high - net) / (high - low)) * (PLOT.bottom - PLOT.top);
  const { fontFamily, fontSize } = textStyles.tiny;
  const font = { fontFamily, fontSize, fill: palette.muted };
  const labelEvery = Math.ceil(points.length / MOST_LABELS);
  const spoken = points.map(({ month, net }) => `${formatMonth(month)} ${format(net)}`).join(', ');

  // A value's label leans toward the middle, to stay inside the chart.
  const valueLabel = (net, offset) => {
    const index = nets.indexOf(net);
    const anchor = index < points.length / 2 ? 'start' : 'end';
    return (
      <Text {...font} fill={palette.text} x={x(index)} y={y(net) + offset} textAnchor={anchor}>
        {format(net)}
      </Text>
    );
  };

  return (
    <View accessible role="img" aria-label={`Net by month: ${spoken}`}>
      <Svg width={width} height={HEIGHT}>
        <Line
          x1={PLOT.side - 4}
          x2={width}
          y1={y(0)}
          y2={y(0)}
          stroke={palette.outline}
          strokeDasharray="4 4"
        />
        <Text {...font} x={0} y={y(0) + 4}>
          0
        </Text>
        <Polyline
          points={nets.map((net, index) => `${x(index)},${y(net)}`).join(' ')}
          fill="none"
          stroke={palette.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.length <= MOST_DOTS &&
          nets.map((net, index) => (
            <Circle
              key={points[index].month}
              cx={x(index)}
              cy={y(net)}
              r={3}
              fill={net < 0 ? palette.bad : palette.accent}
            />
          ))}
        {high > 0 && valueLabel(high, -8)}
        {low < 0 && valueLabel(low, 17)}
        {points.map(
          ({ month }, index) =>
            index % labelEvery === 0 && (
              <Text key={month} {...font} x={x(index)} y={HEIGHT - 4} textAnchor="middle">
                {monthNameOf(month)}
              </Text>
            ),
        )}
      </Svg>
    </View>
  );
}
