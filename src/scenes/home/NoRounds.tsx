import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle, Ellipse, Path} from 'react-native-svg';

import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {palettes, useTheme} from 'theme';

import {useStyles} from './styles';

const DRAWING = {width: 240, height: 150};
const DRAWING_SHARE_OF_WINDOW = 0.2;

/** A putt curling towards a flag that carries the app's mark. */
function PuttingGreen() {
  const {colors} = useTheme();
  const height = useWindowDimensions().height * DRAWING_SHARE_OF_WINDOW;
  return (
    <Svg
      aria-hidden
      width={(height * DRAWING.width) / DRAWING.height}
      height={height}
      viewBox={`0 0 ${DRAWING.width} ${DRAWING.height}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round">
      <Ellipse cx={120} cy={117} rx={118} ry={32} fill={colors.successTint} />
      <Ellipse cx={126} cy={114} rx={84} ry={21} fill={colors.successTint} />
      <Ellipse cx={140} cy={110} rx={12} ry={4} fill={colors.scrim} />
      <Path
        d="M140 8h50a6 6 0 0 1 6 6v30a6 6 0 0 1-6 6h-50z"
        fill={colors.accent}
      />
      <Path d="m159 18 9 8 9-8" stroke={colors.onFill} strokeWidth={4} />
      <Path d="m159 30 9 8 9-8" stroke={palettes.dark.gold} strokeWidth={4} />
      <Path d="M140 6v104" stroke={colors.text} strokeWidth={3.5} />
      <Path
        d="M78 126c24 3 46-1 56-10"
        stroke={colors.gold}
        strokeWidth={2.5}
        strokeDasharray="0.1 7"
      />
      <Circle
        cx={64}
        cy={122}
        r={7}
        fill={colors.onFill}
        stroke={colors.controlStrong}
      />
    </Svg>
  );
}

export function NoRounds({onStart}: {onStart: () => void}) {
  const styles = useStyles();
  return (
    <View style={styles.noRounds}>
      <PuttingGreen />
      <View style={styles.noRoundsTexts}>
        <Text role="heading" variant="title" align="center">
          {translate('home.emptyTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {translate('home.emptyMessage')}
        </Text>
      </View>
      <Button
        label={translate('home.startRound')}
        variant="gold"
        onPress={onStart}
        style={styles.startButton}
      />
    </View>
  );
}
