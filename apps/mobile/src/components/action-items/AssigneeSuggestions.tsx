import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/common/Chip';
import {
  filterSuggestions,
  MAX_ASSIGNEE_COUNT,
  type Assignee,
  type AssigneeList,
} from '@/domain/assignees';
import { useAppSelector } from '@/store/hooks';
import { selectKnownAssignees } from '@/store/selectors/assignees';
import { spacing } from '@/theme/layout';

const MAX_SUGGESTION_COUNT = 8;

interface AssigneeSuggestionsProps {
  list: AssigneeList;
  onSelect: (assignee: Assignee) => void;
}

export function AssigneeSuggestions({
  list,
  onSelect,
}: AssigneeSuggestionsProps): ReactElement | null {
  const knownAssignees = useAppSelector(selectKnownAssignees);
  const suggestions = filterSuggestions(knownAssignees, list).slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0 || list.entries.length >= MAX_ASSIGNEE_COUNT) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {suggestions.map((assignee) => (
        <Chip
          key={assignee.email}
          icon="add"
          label={assignee.name ?? assignee.email}
          aria-label={`Assign to ${assignee.name ?? assignee.email}`}
          onPress={() => onSelect(assignee)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll out at the edge of the card, not at its padding.
  scrollView: { marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
