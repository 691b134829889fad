import { ratingText } from '@doubles/rules';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { usePalette } from '../../styles/scheme';
import { fullDayText } from '../../utils/dayText';
import { Card, Row, Text } from '../ui';

const HEIGHT = 140;
const INSET = 8;

/** A line through `points`, each `{ playedOn, rating }`. Touch or drag along it to read one. */
export function RatingChart({ points }) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState(Infinity);
  const last = points.length - 1;
  const index = Math.min(touched, last);

  const ratings = points.map((point) => point.rating);
  const [low, high] = [Math.min(...ratings), Math.max(...ratings)];
  const step = (width - 2 * INSET) / last;
  const x = (at) => INSET + at * step;
  const y = (rating) =>
    INSET + (high === low ? 0.5 : (high - rating) / (high - low)) * (HEIGHT - 2 * INSET);
  const line = ratings.map((rating, at) => `${x(at)},${y(rating)}`).join(' ');

  const read = ({ nativeEvent }) =>
    setTouched(Math.max(0, Math.round((nativeEvent.locationX - INSET) / step)));

  return (
    <Card>
      <Row spread wrap role="status">
        <Text kind="heading">{ratingText(ratings[index])}</Text>
        <Text kind="small" tone="muted">
          {points[index].playedOn ? fullDayText(points[index].playedOn) : 'At the start'}
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Rating history, from ${ratingText(ratings[0])} to ${ratingText(ratings[last])}`}
        style={{ height: HEIGHT, pointerEvents: 'box-only' }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={read}
        onResponderMove={read}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Polygon
              points={`${x(0)},${HEIGHT} ${line} ${x(last)},${HEIGHT}`}
              fill={palette.highlight}
            />
            <Line
              x1={x(index)}
              x2={x(index)}
              y1={0}
              y2={HEIGHT}
              stroke={palette.muted}
              strokeDasharray="3 4"
            />
            <Polyline
              points={line}
              fill="none"
              stroke={palette.action}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            <Circle
              cx={x(index)}
              cy={y(ratings[index])}
              r={5.5}
              fill={palette.action}
              stroke={palette.card}
              strokeWidth={2}
            />
          </Svg>
        )}
      </View>
      <Text kind="caption" tone="muted">
        Touch the line to read it.
      </Text>
    </Card>
  );
}
