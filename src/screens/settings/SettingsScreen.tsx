import { useNavigation } from '@react-navigation/native';
import {
  Avatar,
  Button,
  Card,
  Divider,
  KeyValueList,
  ListRow,
  Screen,
  ScrollContent,
  SectionTitle,
  SegmentedControl,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import {
  selectServerUrl,
  selectThemePreference,
  themePreferenceChanged,
} from '../../features/preferences/preferencesSlice';
import { selectUser } from '../../features/session/sessionSlice';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSignOut } from '../../hooks/useSignOut';
import { SyncCard } from './SyncCard';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
] as const;

function AccountCard() {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const isLargeText = useIsLargeText();
  const site = useCurrentSite();
  return (
    <Card hasPadding={false}>
      {user && (
        <ListRow
          variant="plain"
          leading={!isLargeText && <Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={`${user.email}\n${user.organizationName}`}
        />
      )}
      <Divider />
      <ListRow
        variant="plain"
        icon="domain"
        title={site.name}
        subtitle={`${site.code} · ${site.city}`}
        hasChevron
        onPress={() => navigation.navigate('SiteSelector')}
      />
    </Card>
  );
}

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const { configuration } = useServices();
  const themePreference = useAppSelector(selectThemePreference);
  const serverUrl = useAppSelector(selectServerUrl);
  const requestSignOut = useSignOut();
  return (
    <Screen title="Settings">
      <ScrollContent>
        <AccountCard />
        <SectionTitle title="Appearance" />
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={preference => dispatch(themePreferenceChanged(preference))}
        />
        <SectionTitle title="Sync" />
        <SyncCard />
        <SectionTitle title="About" />
        <Card>
          <KeyValueList
            rows={[
              { label: 'Version', value: configuration.version },
              { label: 'Server', value: serverUrl },
            ]}
          />
        </Card>
        <Button
          label="Sign out"
          icon="logout"
          variant="outline"
          className="mt-2"
          onPress={requestSignOut}
        />
      </ScrollContent>
    </Screen>
  );
}
