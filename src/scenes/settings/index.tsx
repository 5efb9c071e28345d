import {Card} from 'components/Card';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectThemeName, setThemeName} from 'data/redux/preferencesSlice';
import {LegalLinks, PlanSection} from 'features/subscription';
import {translate} from 'i18n';

import {DeleteDataSection} from './DeleteDataSection';
import {DisplayNameField} from './DisplayNameField';
import {StoredListsSection} from './StoredListsSection';

const THEME_NAMES = ['dark', 'sunlight'] as const;

export function SettingsScene() {
  const dispatch = useAppDispatch();
  const themeName = useAppSelector(selectThemeName);
  return (
    <Screen header={<Header title={translate('settings.title')} />}>
      <Card title={translate('settings.theme')}>
        <SegmentedControl
          label={translate('settings.theme')}
          options={THEME_NAMES.map(value => ({
            value,
            label: translate(`settings.themes.${value}`),
          }))}
          value={themeName}
          onChange={name => dispatch(setThemeName(name))}
        />
        <Text variant="caption" color="textSecondary">
          {translate('settings.themeHint')}
        </Text>
      </Card>
      <Card title={translate('settings.profile')}>
        <DisplayNameField />
      </Card>
      <PlanSection />
      <StoredListsSection />
      <DeleteDataSection />
      <LegalLinks />
    </Screen>
  );
}
