import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Text } from '@/components/common/Text';
import { getFeaturedTip, TIP_GROUPS, type Tip } from '@/content/tips';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/layout';

function TipRow({ tip, isFeatured }: { tip: Tip; isFeatured: boolean }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={isFeatured ? 'leaf' : 'leaf-outline'} color="success" />
      <View style={styles.content}>
        <Text>{tip.text}</Text>
        {isFeatured && <Badge tone="primary" label="Tip of the day" />}
      </View>
    </View>
  );
}

export function TipsScreen(): ReactElement {
  const featuredTip = getFeaturedTip(useToday());
  return (
    <Screen header={<ScreenHeader title="Sensei tips" hasBackButton />}>
      {/* It holds no control, so a hardware keyboard can scroll it only by focusing it. */}
      <ScreenScrollView tabIndex={0}>
        {TIP_GROUPS.map(({ title, tips }) => (
          <Fragment key={title}>
            <SectionHeading title={title} />
            <Card isPadded={false}>
              {tips.map((tip, index) => (
                <Fragment key={tip.id}>
                  {index > 0 && <Divider />}
                  <TipRow tip={tip} isFeatured={tip === featuredTip} />
                </Fragment>
              ))}
            </Card>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
