import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { ColorPicker } from '@/components/forms/ColorPicker';
import { Field } from '@/components/forms/Field';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { usePreference } from '@/hooks/usePreference';
import { spacing } from '@/theme/layout';
import type { User } from '@/types/api';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

export function PreferencesCard({ user }: { user: User }): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const [theme, setTheme] = usePreference('theme');

  function saveDefaultColor(defaultColor: string): void {
    void enqueueMutation({ type: 'account/update', changes: { defaultColor } });
  }

  function saveRemindersEnabled(remindersEnabled: boolean): void {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    void enqueueMutation({ type: 'account/update', changes: { remindersEnabled, timeZone } });
  }

  return (
    <Card isPadded={false}>
      <View style={styles.section}>
        <ColorPicker label="Default color" value={user.defaultColor} onChange={saveDefaultColor} />
        <Text variant="caption" color="textSecondary">
          Your ideas get this color when you join a report.
        </Text>
      </View>
      <Divider />
      <Field label="Appearance" style={styles.section}>
        <SegmentedControl
          label="Appearance"
          options={THEME_OPTIONS}
          value={theme}
          onChange={setTheme}
        />
      </Field>
      <Divider />
      <SwitchRow
        icon="alarm-outline"
        title="Due date reminders"
        subtitle="Email assignees the morning before unfinished work is due"
        value={user.remindersEnabled}
        onChange={saveRemindersEnabled}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, padding: spacing.md },
});
