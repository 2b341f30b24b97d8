import { useRef, useState } from 'react';

import { useDeviceServices } from '@/device/DeviceServices';
import type { IdeaGrouping } from '@/domain/ideaGroups';
import { buildPdfFileName } from '@/domain/pdf/fileName';
import { buildReportHtml } from '@/domain/pdf/reportHtml';
import type { ActionItem, Report } from '@/types/api';

import { useToast } from './useToast';

// The share promise may never settle, so the button waits only as long as the sheet takes to open.
const SHARE_SHEET_TIMEOUT_MS = 1500;

interface PdfExport {
  isExporting: boolean;
  exportPdf: () => Promise<void>;
}

export function useExportPdf(
  report: Report,
  actionItems: readonly ActionItem[],
  grouping: IdeaGrouping,
): PdfExport {
  const { createPdf, sharePdf } = useDeviceServices();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isExportingRef = useRef(false);

  async function exportPdf(): Promise<void> {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setIsExporting(true);
    try {
      const uri = await createPdf({
        html: buildReportHtml(report, actionItems, grouping),
        fileName: buildPdfFileName(report),
      });
      await Promise.race([
        sharePdf({ uri, title: report.title }),
        new Promise((resolve) => setTimeout(resolve, SHARE_SHEET_TIMEOUT_MS)),
      ]);
    } catch {
      showToast({ tone: 'error', message: 'The PDF couldn’t be exported. Try again.' });
    } finally {
      isExportingRef.current = false;
      setIsExporting(false);
    }
  }

  return { isExporting, exportPdf };
}
