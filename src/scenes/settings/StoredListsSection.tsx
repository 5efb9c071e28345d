import Ban from 'lucide-react-native/icons/ban';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';

import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectBlockedAuthors, unblockAuthor} from 'data/redux/preferencesSlice';
import {
  removeSavedCourse,
  removeSavedPlayer,
  selectSavedCourses,
  selectSavedPlayers,
} from 'data/redux/savedSetupSlice';
import {translate} from 'i18n';

import {StoredList} from './StoredList';

export function StoredListsSection() {
  const dispatch = useAppDispatch();
  const courses = useAppSelector(selectSavedCourses);
  const players = useAppSelector(selectSavedPlayers);
  const blockedAuthors = useAppSelector(selectBlockedAuthors);
  return (
    <Card title={translate('settings.lists.title')}>
      <StoredList
        listName="courses"
        icon={MapPin}
        items={courses.map(({name, holes}) => ({
          key: name,
          name,
          detail: translate('setup.card.totalPar', {
            par: holes.reduce((sum, hole) => sum + hole.par, 0),
          }),
        }))}
        onRemove={name => dispatch(removeSavedCourse(name))}
      />
      <Divider />
      <StoredList
        listName="players"
        icon={Users}
        items={players.map(({name, handicapIndex}) => ({
          key: name,
          name,
          detail: translate('settings.lists.handicap', {
            handicap: handicapIndex.toFixed(1),
          }),
        }))}
        onRemove={name => dispatch(removeSavedPlayer(name))}
      />
      <Divider />
      <StoredList
        listName="blocked"
        icon={Ban}
        items={blockedAuthors.map(({authorId, name}) => ({
          key: authorId,
          name,
        }))}
        onRemove={authorId => dispatch(unblockAuthor(authorId))}
      />
    </Card>
  );
}
