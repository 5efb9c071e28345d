import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {Card} from 'components/Card';
import {Glow} from 'components/Gradient';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {palettes} from 'theme';

import {useStyles} from './styles';

const QR_SIZE = 148;

type Props = {code: string; link: string; caption: string};

/** A round's or duel's code in large tiles, above a QR code of its link. */
export function CodeCard({code, link, caption}: Props) {
  const styles = useStyles();
  const characters = [...code];
  return (
    <Card isHighlighted style={styles.card}>
      <Glow />
      <View
        accessible
        role="img"
        aria-label={translate('share.codeLabel', {
          characters: characters.join(' '),
        })}
        style={styles.tiles}>
        {characters.map((character, index) => (
          <View key={index} style={styles.tile}>
            <Text variant="display" maxFontSizeMultiplier={1}>
              {character}
            </Text>
          </View>
        ))}
      </View>
      <View
        accessible
        role="img"
        aria-label={translate('share.qrLabel')}
        style={styles.qrFrame}>
        <QRCode
          value={link}
          size={QR_SIZE}
          color={palettes.sunlight.text}
          backgroundColor={palettes.sunlight.card}
        />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {caption}
      </Text>
    </Card>
  );
}
