import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {HoleStrip} from 'components/HoleStrip';
import {Pill} from 'components/Pill';
import {Scoreboard} from 'components/Scoreboard';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {type DuelPhase, formatDuelTerms} from 'features/duels';
import {translate} from 'i18n';
import type {Tone} from 'theme';
import {formatDay} from 'utils/dates';

import {useStyles} from './styles';
import type {DuelEntry} from './useDuelsViewModel';

const PHASE_TONES: Record<DuelPhase, Tone> = {
  open: 'gold',
  live: 'accent',
  underReview: 'gold',
  finished: 'success',
  void: 'neutral',
};

export function DuelRow({roundId, view: {duel, phase, match}}: DuelEntry) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Round', {roundId, tab: 'duel'})}>
      <Card isHighlighted={phase === 'live'}>
        <View>
          <View style={styles.titleRow}>
            <Text variant="heading" numberOfLines={1} style={styles.title}>
              {duel.courseName}
            </Text>
            <Pill
              label={translate(`duels.phases.${phase}`)}
              tone={PHASE_TONES[phase]}
            />
          </View>
          <Text variant="caption" color="textSecondary">
            {`${formatDay(duel.createdAt)} · ${formatDuelTerms(duel)}`}
          </Text>
        </View>
        {match && (
          <>
            <Scoreboard match={match} />
            <HoleStrip holeResults={match.result.holeResults} />
          </>
        )}
        {phase === 'open' && (
          <View style={styles.code}>
            <Text variant="caption" color="textSecondary">
              {translate('duels.invitation.codeLabel')}
            </Text>
            <Text variant="title" color="gold" style={styles.codeText}>
              {duel.code}
            </Text>
          </View>
        )}
      </Card>
    </Touchable>
  );
}
