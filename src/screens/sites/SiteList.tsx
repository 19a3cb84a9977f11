import { useState } from 'react';
import { View } from 'react-native';
import {
  EmptyState,
  ListRow,
  ListSkeleton,
  PagedList,
  QueryView,
  SearchBar,
  StatusChip,
} from '../../components';
import { selectCurrentSiteId } from '../../features/sites/sitesSlice';
import { switchSite } from '../../features/sites/sitesThunks';
import { useSites } from '../../features/sites/useSites';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToast } from '../../hooks/useToast';
import { useDiscardConfirmation } from '../../hooks/useUnsavedWorkGuard';
import { getErrorMessage } from '../../services/errorMessages';
import type { Site } from '../../services/generated/types.gen';

function filterSites(sites: Site[], term: string): Site[] {
  const words = term.toLowerCase().split(/\s+/);
  return sites.filter(site => {
    const text = `${site.name} ${site.code} ${site.city}`.toLowerCase();
    return words.every(word => text.includes(word));
  });
}

interface SiteRowProps {
  site: Site;
  isCurrent: boolean;
  onPress(): void;
}

function SiteRow({ site, isCurrent, onPress }: SiteRowProps) {
  return (
    <ListRow
      icon="domain"
      title={site.name}
      subtitle={`${site.code} · ${site.city}`}
      isSelected={isCurrent}
      trailing={isCurrent && <StatusChip label="Current" icon="check" tone="primary" />}
      hasChevron={!isCurrent}
      onPress={onPress}
    />
  );
}

/** The user's sites. Choosing one opens it; choosing the open one calls `onKeepSite`. */
export function SiteList({ onKeepSite }: { onKeepSite?(): void }) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirmDiscard = useDiscardConfirmation();
  const currentSiteId = useAppSelector(selectCurrentSiteId);
  const { sites, isLoading, isFetching, error, refetch } = useSites();
  const [term, setTerm] = useState('');
  const isKnown = sites.length > 0 || (!isLoading && !error);

  async function chooseSite(site: Site) {
    if (site.id === currentSiteId) {
      onKeepSite?.();
      return;
    }
    if (!(await confirmDiscard())) {
      return;
    }
    try {
      await dispatch(switchSite(site.id));
    } catch (switchError) {
      showToast({ tone: 'danger', message: getErrorMessage(switchError) });
    }
  }

  const emptyState =
    sites.length === 0 ? (
      <EmptyState
        icon="domain-off"
        title="No sites yet"
        message="Ask your administrator to give you access to a site."
        action={{ label: 'Check again', onPress: refetch }}
      />
    ) : (
      <EmptyState
        icon="magnify"
        title="No matching sites"
        message="Search by the site's name, code or city."
      />
    );

  return (
    <>
      <View className="w-full max-w-content self-center px-4 pt-4">
        <SearchBar
          value={term}
          onChangeText={setTerm}
          label="Search sites"
          placeholder="Name, code or city"
        />
      </View>
      <QueryView
        query={{ data: isKnown ? sites : undefined, error, isFetching, refetch }}
        skeleton={<ListSkeleton />}
      >
        {knownSites => (
          <PagedList
            items={filterSites(knownSites, term)}
            getKey={site => site.id}
            renderItem={site => (
              <SiteRow
                site={site}
                isCurrent={site.id === currentSiteId}
                onPress={() => chooseSite(site)}
              />
            )}
            empty={emptyState}
            onRefresh={refetch}
          />
        )}
      </QueryView>
    </>
  );
}
