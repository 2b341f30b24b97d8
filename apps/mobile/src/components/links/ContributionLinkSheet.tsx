import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { LinkAddress } from '@/components/links/LinkAddress';
import { LinkFact } from '@/components/links/LinkFact';
import { LinkRequestNotice } from '@/components/links/LinkRequestNotice';
import { QrCode } from '@/components/links/QrCode';
import { RevokeLinkButton } from '@/components/links/RevokeLinkButton';
import { formatTimestamp } from '@/domain/dates';
import { formatCount } from '@/domain/text';
import { useIsExpired } from '@/hooks/useIsExpired';
import { useLinkRequest } from '@/hooks/useLinkRequest';
import { useAppSelector } from '@/store/hooks';
import { selectReportById } from '@/store/selectors/entities';
import { createContributionLink, revokeContributionLink } from '@/store/thunks/links';

interface ContributionLinkSheetProps {
  reportId: string;
  isVisible: boolean;
  onClose: () => void;
}

function ContributionLinkContent({ reportId }: { reportId: string }): ReactElement | null {
  const report = useAppSelector((state) => selectReportById(state, reportId));
  const isExpired = useIsExpired(report?.contributionLink?.expiresAt);
  const { isPending, errorMessage, sendRequest } = useLinkRequest();

  if (!report) return null;

  if (report.status === 'complete') {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        message="This report is complete, so it no longer takes ideas from other phones."
      />
    );
  }

  const participantNotice = report.participants.length === 0 && (
    <Notice
      tone="warning"
      icon="people-outline"
      message="Add your team under People, so that everyone can pick their name."
    />
  );

  if (!report.contributionLink || isExpired) {
    return (
      <>
        <LinkFact
          icon="qr-code-outline"
          text="Everyone scans a code, picks their name and types. No app, no account, no waiting for a turn."
        />
        <LinkFact icon="color-palette-outline" text="Ideas appear here in each person’s color." />
        <LinkFact
          icon="time-outline"
          text="The code works for 24 hours, or until you turn it off or complete the report."
        />
        {participantNotice}
        <LinkRequestNotice
          errorMessage={errorMessage}
          offlineMessage="You’re offline. Reconnect to show a code. You can still type ideas yourself."
        />
        <Button
          label="Show QR code"
          icon="qr-code-outline"
          isLoading={isPending}
          onPress={() => void sendRequest(createContributionLink(reportId))}
        />
      </>
    );
  }

  const { url, expiresAt } = report.contributionLink;
  return (
    <>
      <QrCode value={url} label="QR code for adding ideas" />
      <Text variant="subheading" align="center" aria-live="polite">
        Scan to add ideas · {formatCount(report.ideas.length, 'idea')} so far
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        Closes automatically · {formatTimestamp(expiresAt)}
      </Text>
      {participantNotice}
      <LinkRequestNotice
        errorMessage={errorMessage}
        offlineMessage="You’re offline. The code still works, and new ideas appear when you reconnect."
      />
      <LinkAddress url={url} title={report.title} />
      <RevokeLinkButton
        label="Stop collecting ideas"
        question="Stop collecting ideas?"
        consequence="The code and its link stop working. The ideas so far stay in the report."
        isLoading={isPending}
        onConfirm={() => void sendRequest(revokeContributionLink(reportId))}
      />
    </>
  );
}

export function ContributionLinkSheet({
  reportId,
  isVisible,
  onClose,
}: ContributionLinkSheetProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title="Ideas from any phone" onClose={onClose}>
      <ContributionLinkContent reportId={reportId} />
    </BottomSheet>
  );
}
