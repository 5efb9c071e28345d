import {View} from 'react-native';
import Svg, {Circle, Line, Path} from 'react-native-svg';

import type {Branches} from 'features/match';
import {useTheme} from 'theme';

import {NODE_GUTTER, NODE_Y, useStyles} from './styles';

const NODE_RADIUS = 3;
const STROKE_WIDTH = 1.5;

type Props = Branches & {depth: number; indent: number};

/** One row's part of the tree: its node, the elbow from its parent, and the lines that pass by. */
export function BranchLines({
  depth,
  indent,
  continuingDepths,
  hasPresses,
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const getX = (lineDepth: number) =>
    lineDepth * indent + NODE_RADIUS + STROKE_WIDTH;
  const x = getX(depth);
  const parentX = getX(depth - 1);
  const bend = Math.min(indent, 10);
  const elbow = `M${parentX} 0V${NODE_Y - bend}q0 ${bend} ${bend} ${bend}H${x}`;
  return (
    <View aria-hidden style={styles.branches}>
      <Svg
        width={depth * indent + NODE_GUTTER}
        height="100%"
        fill="none"
        stroke={colors.gold}
        strokeWidth={STROKE_WIDTH}
        strokeOpacity={0.55}>
        {continuingDepths.map(lineDepth => (
          <Line
            key={lineDepth}
            x1={getX(lineDepth)}
            x2={getX(lineDepth)}
            y1={0}
            y2="100%"
          />
        ))}
        {depth > 0 && <Path d={elbow} />}
        {hasPresses && <Line x1={x} x2={x} y1={NODE_Y} y2="100%" />}
        <Circle cx={x} cy={NODE_Y} r={NODE_RADIUS} fill={colors.gold} />
      </Svg>
    </View>
  );
}
