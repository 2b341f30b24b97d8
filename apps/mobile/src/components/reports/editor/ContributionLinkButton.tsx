import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { ContributionLinkSheet } from '@/components/links/ContributionLinkSheet';
import { useIsExpired } from '@/hooks/useIsExpired';
import { spacing } from '@/theme/layout';
import type { Report } from '@/types/api';

const LABEL = 'Ideas from any phone';

export function ContributionLinkButton({ report }: { report: Report }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isExpired = useIsExpired(report.contributionLink?.expiresAt);
  const openSheet = (): void => setIsSheetVisible(true);
  return (
    <>
      {report.contributionLink && !isExpired ? (
        <Badge
          label="Link open"
          aria-label={`${LABEL}, link open`}
          icon="qr-code-outline"
          tone="primary"
          onPress={openSheet}
          style={styles.badge}
        />
      ) : (
        <IconButton
          icon="qr-code-outline"
          label={LABEL}
          color="success"
          size={18}
          onPress={openSheet}
        />
      )}
      <ContributionLinkSheet
        reportId={report.id}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { marginHorizontal: spacing.xs },
});
