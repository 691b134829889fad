import { ratingText } from '@doubles/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { usePalette } from '../../styles/scheme';
import { textRoom } from '../../styles/typeScale';
import { START_RATING, ratingTicks } from '../../utils/chartScale';
import { fullDayText } from '../../utils/dayText';
import { Card, Row, Text } from '../ui';

const LABEL = { height: textRoom(16), scale: textRoom(36), peak: textRoom(84), date: textRoom(84) };
const PLOT = { top: LABEL.height + 10, height: textRoom(130), right: 8 };
const HEIGHT = PLOT.top + PLOT.height + LABEL.height / 2;

const whenText = ({ playedOn }) => (playedOn ? fullDayText(playedOn) : 'At the start');

/** Where each point and rating falls on a chart of this width. */
function plotOf(ratings, width) {
  const ticks = ratingTicks(ratings);
  const step = (width - LABEL.scale - PLOT.right) / (ratings.length - 1);
  return {
    ticks,
    x: (index) => LABEL.scale + index * step,
    y: (rating) => PLOT.top + ((ticks.at(-1) - rating) / (ticks.at(-1) - ticks[0])) * PLOT.height,
    indexAt: (x) => Math.max(0, Math.round((x - LABEL.scale) / step)),
  };
}

function Drawing({ ratings, width, plot: { ticks, x, y }, peak, chosen }) {
  const palette = usePalette();
  const last = ratings.length - 1;
  const line = ratings.map((rating, index) => `${x(index)},${y(rating)}`).join(' ');
  const at = (index) => ({ cx: x(index), cy: y(ratings[index]) });
  const peakLeft = Math.max(LABEL.scale, Math.min(x(peak) - LABEL.peak / 2, width - LABEL.peak));
  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <Polygon points={`${line} ${x(last)},${y(START_RATING)}`} fill={palette.highlight} />
        {ticks.map((tick) => (
          <Line
            key={tick}
            x1={x(0)}
            x2={x(last)}
            y1={y(tick)}
            y2={y(tick)}
            {...(tick === START_RATING
              ? { stroke: palette.muted, strokeWidth: 1.5, strokeDasharray: '5 4' }
              : { stroke: palette.line })}
          />
        ))}
        <Polyline
          points={line}
          fill="none"
          stroke={palette.action}
          strokeWidth={ratings.length > 60 ? 1.8 : 2.5}
          strokeLinejoin="round"
        />
        <Circle
          {...at(peak)}
          r={7}
          fill={palette.noticeFill}
          stroke={palette.notice}
          strokeWidth={2}
        />
        <Circle
          {...at(chosen)}
          r={5}
          fill={palette.action}
          stroke={palette.card}
          strokeWidth={1.5}
        />
      </Svg>
      {ticks.map((tick) => (
        <Text
          key={tick}
          kind="caption"
          tone={tick === START_RATING ? 'text' : 'muted'}
          strong={tick === START_RATING}
          style={[styles.label, { top: y(tick) - LABEL.height / 2 }]}
        >
          {tick}
        </Text>
      ))}
      <Text
        kind="caption"
        tone="notice"
        strong
        centred
        numberOfLines={1}
        style={[
          styles.label,
          { top: y(ratings[peak]) - PLOT.top, left: peakLeft, width: LABEL.peak },
        ]}
      >
        Peak {ratingText(ratings[peak])}
      </Text>
    </>
  );
}

/** The first and last dates, and the middle one where it adds something and has room. */
function Dates({ history, width }) {
  const middle = history[Math.max(0, Math.round(history.length / 2) - 1)];
  const days = new Set([history[0], middle, history.at(-1)].map(({ playedOn }) => playedOn));
  const hasMiddle = days.size === 3 && width > LABEL.scale + 3 * LABEL.date;
  const shown = hasMiddle ? days : new Set([history[0].playedOn, history.at(-1).playedOn]);
  return (
    <Row spread wrap style={styles.dates}>
      {[...shown].map((day) => (
        <Text key={day} kind="caption" tone="muted">
          {fullDayText(day)}
        </Text>
      ))}
    </Row>
  );
}

/** A rating from 1500 through its `history` of `{ playedOn, rating }`, a step for each match. */
export function RatingChart({ history }) {
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState(Infinity);
  const points = [{ rating: START_RATING }, ...history];
  const ratings = points.map((point) => point.rating);
  const chosen = Math.min(touched, history.length);
  const peak = ratings.indexOf(Math.max(...ratings));
  const plot = plotOf(ratings, width);
  const read = ({ nativeEvent }) => setTouched(plot.indexAt(nativeEvent.locationX));

  return (
    <Card>
      <Row spread wrap role="status">
        <Text kind="heading">{ratingText(ratings[chosen])}</Text>
        <Text kind="small" tone="muted">
          {whenText(points[chosen])}
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Rating history, from ${START_RATING} to ${ratingText(ratings.at(-1))}. Peak ${ratingText(ratings[peak])}: ${whenText(points[peak])}`}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={read}
        onResponderMove={read}
      >
        {width > 0 && (
          <Drawing ratings={ratings} width={width} plot={plot} peak={peak} chosen={chosen} />
        )}
      </View>
      <Dates history={history} width={width} />
      <Text kind="caption" tone="muted">
        Touch the line to read it. Everyone starts on the dashed one.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, pointerEvents: 'box-only' },
  label: { position: 'absolute', left: 0, fontVariant: ['tabular-nums'] },
  dates: { marginTop: -6, paddingLeft: LABEL.scale },
});
