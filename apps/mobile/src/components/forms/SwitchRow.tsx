import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { lightColors } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Switch does not translate `aria-label` for the native control.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          ios_backgroundColor={colors.textSecondary}
          thumbColor={lightColors.surface}
          trackColor={{ false: colors.textSecondary, true: colors.primary }}
        />
      }
    />
  );
}
