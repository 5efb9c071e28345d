import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import type {Branches} from 'features/match';
import {useTheme} from 'theme';

import {NODE_GUTTER, NODE_Y, useStyles} from './styles';

const NODE_RADIUS = 3;
const STROKE_WIDTH = 1.5;
// Below the bottom of any row, which clips the line.
const BOTTOM_Y = 1000;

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
  const lines = [
    ...continuingDepths.map(lineDepth => `M${getX(lineDepth)} 0V${BOTTOM_Y}`),
    depth > 0 ? elbow : '',
    hasPresses ? `M${x} ${NODE_Y}V${BOTTOM_Y}` : '',
  ];
  return (
    <View aria-hidden style={styles.branches}>
      <Svg
        width={depth * indent + NODE_GUTTER}
        height="100%"
        fill="none"
        stroke={colors.gold}
        strokeWidth={STROKE_WIDTH}
        strokeOpacity={0.55}>
        <Path d={lines.join('')} />
        <Circle cx={x} cy={NODE_Y} r={NODE_RADIUS} fill={colors.gold} />
      </Svg>
    </View>
  );
}
