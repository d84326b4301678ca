import { useState } from 'react';
import { Chip, Column, IconButton, Row, SearchField, SegmentedControl } from '@/components/ui';
import { SEVERITIES, SEVERITY_LABELS } from '@/domain/severity';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { type AlertFilter, EMPTY_FILTER, hasLocalCriteria } from '@/lib/alerts/alert-filter';
import { useBackButton } from '@/lib/navigation/useBackButton';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'acknowledged', label: 'Acknowledged' },
  { value: 'closed', label: 'Closed' },
  { value: 'all', label: 'All' },
] as const;

const MIN_SINGLE_ROW_WIDTH = 375;
const DESCENDING_SEVERITIES = [...SEVERITIES].reverse();

export function AlertFilterBar({ filter, onChange }: { filter: AlertFilter; onChange: (filter: AlertFilter) => void }) {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isNarrow = useIsNarrow(MIN_SINGLE_ROW_WIDTH);
  // A criterion is never active while its control is hidden.
  const isExpanded = isSearchOpen || filter.severity !== null || hasLocalCriteria(filter);

  function toggleSearch() {
    setIsSearchOpen(!isExpanded);
    if (isExpanded) onChange({ ...EMPTY_FILTER, status: filter.status });
  }

  useBackButton(toggleSearch, isExpanded);

  function changeCriteria(criteria: Partial<AlertFilter>) {
    setIsSearchOpen(true);
    onChange({ ...filter, ...criteria });
  }

  const statusControl = (
    <SegmentedControl
      label="Status"
      options={STATUS_OPTIONS}
      value={filter.status}
      onChange={(status) => onChange({ ...filter, status })}
    />
  );
  const searchField = (
    <SearchField
      label="Search alerts"
      value={filter.searchText}
      onChangeText={(searchText) => changeCriteria({ searchText })}
    />
  );
  const collapsedIcon = isNarrow ? 'filter-variant' : 'magnify';

  return (
    <Column gap="sm">
      {isNarrow && statusControl}
      <Row>
        <Column isFlexible>{isNarrow ? searchField : statusControl}</Column>
        <IconButton
          icon={isExpanded ? 'close' : collapsedIcon}
          label={isExpanded ? 'Close search' : 'Search and filter'}
          variant="muted"
          shape="square"
          onPress={toggleSearch}
        />
      </Row>
      {isExpanded && !isNarrow && searchField}
      {isExpanded && (
        <Row isWrapping>
          <Chip
            label="Mine"
            icon="account"
            isSelected={filter.isMineOnly}
            onPress={() => changeCriteria({ isMineOnly: !filter.isMineOnly })}
          />
          {DESCENDING_SEVERITIES.map((severity) => (
            <Chip
              key={severity}
              label={SEVERITY_LABELS[severity]}
              isSelected={filter.severity === severity}
              onPress={() => changeCriteria({ severity: filter.severity === severity ? null : severity })}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
