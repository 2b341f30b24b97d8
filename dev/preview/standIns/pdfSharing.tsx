import { useRef, type ReactElement } from 'react';

import type { DeviceServices } from '@/device/DeviceServices';

import { previewSettings } from '../settings';
import { presentSheet } from './SystemSheet';

interface PdfFile {
  fileName: string;
  html: string;
  /** Null while the browser is offline, which also cuts it off from the renderer. */
  downloadUrl: string | null;
}

const filesByUri = new Map<string, PdfFile>();

async function renderPdf(html: string): Promise<string> {
  const response = await fetch(`${previewSettings.standInUrl}/pdf`, { method: 'POST', body: html });
  if (!response.ok) throw new Error(`POST /pdf answered status=${response.status}`);
  return URL.createObjectURL(await response.blob());
}

function PdfSheetContent({ fileName, html, downloadUrl }: PdfFile): ReactElement {
  const pageRef = useRef<HTMLIFrameElement>(null);

  return (
    <>
      <p>{fileName}</p>
      <div className="page-preview">
        <iframe ref={pageRef} title="Document preview" srcDoc={html} inert />
      </div>
      {downloadUrl ? (
        <a className="primary" href={downloadUrl} download={fileName}>
          Download PDF
        </a>
      ) : (
        <button className="primary" onClick={() => pageRef.current?.contentWindow?.print()}>
          Print or save as PDF
        </button>
      )}
    </>
  );
}

export const createPdf: DeviceServices['createPdf'] = async ({ html, fileName }) => {
  const downloadUrl = navigator.onLine ? await renderPdf(html) : null;
  const uri = `preview:${fileName}`;
  filesByUri.set(uri, { fileName, html, downloadUrl });
  return uri;
};

export const sharePdf: DeviceServices['sharePdf'] = async ({ uri }) => {
  const file = filesByUri.get(uri);
  if (!file) throw new Error(`uri=${uri} was not returned by createPdf`);
  await presentSheet('Share PDF', <PdfSheetContent {...file} />);
};
