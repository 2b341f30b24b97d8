import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { LinkAddress } from '@/components/links/LinkAddress';
import { LinkFact } from '@/components/links/LinkFact';
import { LinkRequestNotice } from '@/components/links/LinkRequestNotice';
import { RevokeLinkButton } from '@/components/links/RevokeLinkButton';
import { useLinkRequest } from '@/hooks/useLinkRequest';
import { useAppSelector } from '@/store/hooks';
import { selectReportById } from '@/store/selectors/entities';
import { createShareLink, revokeShareLink } from '@/store/thunks/links';

interface ShareLinkSheetProps {
  reportId: string;
  isVisible: boolean;
  onClose: () => void;
}

function ShareLinkContent({ reportId }: { reportId: string }): ReactElement | null {
  const report = useAppSelector((state) => selectReportById(state, reportId));
  const { isPending, errorMessage, sendRequest } = useLinkRequest();

  if (!report) return null;

  if (!report.shareUrl) {
    return (
      <>
        <LinkFact icon="lock-closed-outline" text="Only you can see this report right now." />
        <LinkFact
          icon="eye-outline"
          text="With a link, anyone can read and print it. They need no account and can’t edit it."
        />
        <LinkFact icon="close-circle-outline" text="You can stop sharing at any time." />
        <LinkRequestNotice
          errorMessage={errorMessage}
          offlineMessage="You’re offline. Reconnect to create a link, or export a PDF instead."
        />
        <Button
          label="Create link"
          icon="link-outline"
          isLoading={isPending}
          onPress={() => void sendRequest(createShareLink(reportId))}
        />
      </>
    );
  }

  return (
    <>
      <LinkFact
        icon="globe-outline"
        text="Anyone with this link can read and print the latest version of the report."
      />
      <LinkAddress url={report.shareUrl} title={report.title} />
      <LinkRequestNotice
        errorMessage={errorMessage}
        offlineMessage="You’re offline. The link still works. Reconnect to stop sharing."
      />
      <RevokeLinkButton
        label="Stop sharing"
        question="Stop sharing this report?"
        consequence="The link stops working for everyone. If you share again, you get a new link."
        isLoading={isPending}
        onConfirm={() => void sendRequest(revokeShareLink(reportId))}
      />
    </>
  );
}

export function ShareLinkSheet({
  reportId,
  isVisible,
  onClose,
}: ShareLinkSheetProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title="Share a link" onClose={onClose}>
      <ShareLinkContent reportId={reportId} />
    </BottomSheet>
  );
}
