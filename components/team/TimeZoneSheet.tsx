import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  BottomSheet,
  EmptyState,
  ErrorState,
  ListGroup,
  OptionRow,
  SearchField,
  SkeletonList,
  Text,
} from '@/components/ui';
import { listTimeZonesEndpoint } from '@/domain/api/team-endpoints';
import { getErrorMessage } from '@/lib/api/api-error';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { formatTimeZone, searchTimeZones } from '@/lib/team/time-zone-search';

/** A sheet is not virtualised, and there are over 400 zones. */
const MAX_VISIBLE_ZONE_COUNT = 30;

interface TimeZoneSheetProps {
  value: string;
  onSelect: (timeZone: string) => void;
  onDismiss: () => void;
}

export function TimeZoneSheet({ value, onSelect, onDismiss }: TimeZoneSheetProps) {
  const [search, setSearch] = useState('');
  const { data, error, refetch } = useApiQuery(listTimeZonesEndpoint, {});
  const { height } = useWindowDimensions();
  const phoneZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const matches = data && searchTimeZones(data.items, search, [value, phoneZone]);

  function renderResults() {
    if (!matches && error)
      return (
        <ErrorState
          title="Couldn't load the time zones"
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      );
    if (!matches) return <SkeletonList rowCount={4} />;
    if (matches.length === 0) {
      return <EmptyState icon="earth-off" title="No time zone matches" message="Try the nearest large city." />;
    }
    return (
      <ListGroup>
        {matches.slice(0, MAX_VISIBLE_ZONE_COUNT).map(({ timeZone, label, offset }) => (
          <OptionRow
            key={timeZone}
            title={formatTimeZone(timeZone)}
            subtitle={`${offset} · ${label}`}
            isSelected={timeZone === value}
            onPress={() => {
              onDismiss();
              onSelect(timeZone);
            }}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <BottomSheet isVisible title="Time zone" onDismiss={onDismiss}>
      <SearchField label="Search by city or zone" value={search} onChangeText={setSearch} autoFocus />
      {/* Keeps the sheet at full height, so that the search field does not move while the results shrink. */}
      <View style={{ minHeight: height }}>
        <View>{renderResults()}</View>
      </View>
      {matches && matches.length > MAX_VISIBLE_ZONE_COUNT && (
        <Text variant="caption" color="textMuted" align="center">
          Search to find the other {matches.length - MAX_VISIBLE_ZONE_COUNT} time zones
        </Text>
      )}
    </BottomSheet>
  );
}
