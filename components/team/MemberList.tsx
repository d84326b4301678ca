import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { GroupedRow } from '@/components/shell/GroupedRow';
import { EmptyState, SearchField, Text } from '@/components/ui';
import type { Member } from '@/domain/member';
import { useUpcomingSchedule } from '@/hooks/team/useUpcomingSchedule';
import { matchesSearch } from '@/lib/search-text';
import { spacing } from '@/lib/theme/tokens';
import { MemberRow } from './MemberRow';

/** Fills a tall phone in the first render. */
const INITIAL_ROW_COUNT = 16;

export function MemberList({ members, onDutyUserIds }: { members: Member[]; onDutyUserIds: string[] }) {
  const navigation = useNavigation();
  const { schedule } = useUpcomingSchedule();
  const [search, setSearch] = useState('');
  const isAlone = members.length === 1;

  const matches = members.filter(
    ({ displayName, role, phone }) => isAlone || matchesSearch([displayName, role, phone], search),
  );
  const sections = [
    { key: 'On duty', isOnDuty: true, data: matches.filter(({ id }) => onDutyUserIds.includes(id)) },
    { key: 'Off duty', isOnDuty: false, data: matches.filter(({ id }) => !onDutyUserIds.includes(id)) },
  ].filter(({ data }) => data.length > 0);

  return (
    <SectionList
      sections={sections}
      initialNumToRender={INITIAL_ROW_COUNT}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        isAlone ? null : <SearchField label="Search the team" value={search} onChangeText={setSearch} />
      }
      renderSectionHeader={({ section }) => (
        <Text variant="overline" color="textMuted" role="heading" style={styles.heading}>
          {section.key}
        </Text>
      )}
      renderItem={({ item, index, section }) => (
        <GroupedRow index={index} rowCount={section.data.length}>
          <MemberRow member={item} isOnDuty={section.isOnDuty} schedule={schedule} />
        </GroupedRow>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="account-search-outline"
          title="Nobody matches"
          message="Search by name, role or phone number."
          action={{ label: 'Show everyone', onPress: () => setSearch('') }}
        />
      }
      ListFooterComponent={
        isAlone ? (
          <EmptyState
            icon="account-multiple-plus-outline"
            title="It's only you so far"
            message="Add your teammates, so that an alert you miss has someone to go to."
            action={{ label: 'Add a member', onPress: () => navigation.navigate('AddMember') }}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
