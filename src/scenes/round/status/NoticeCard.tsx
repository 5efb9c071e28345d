import X from 'lucide-react-native/icons/x';
import {ScrollView, View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useAppDispatch} from 'data/redux/hooks';
import {dismissNotice, type Notice} from 'data/redux/rounds';
import {describeNotice} from 'features/scoring/describeNotice';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';

import {useStyles} from './styles';

export function NoticeCard({notice}: {notice: Notice}) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {round} = useLoadedRound();
  const {title, lines} = describeNotice(notice, round);
  const isProblem =
    notice.kind === 'duel'
      ? notice.status === 'void'
      : notice.kind !== 'termsChanged';
  return (
    <View style={[styles.notice, isProblem && styles.problem]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.texts}>
        <Text
          role="alert"
          variant="label"
          color={isProblem ? 'accentText' : 'gold'}>
          {title}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} variant="caption">
            {line}
          </Text>
        ))}
      </ScrollView>
      <View>
        <IconButton
          icon={X}
          color="textSecondary"
          label={translate('round.notices.dismiss')}
          onPress={() =>
            dispatch(dismissNotice({roundId: round.id, noticeId: notice.id}))
          }
        />
      </View>
    </View>
  );
}
