import { useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import type { PrintDocument } from '@/services/files/types';
import { showToast } from '@/store/overlays';

type PdfOutput = 'printPdf' | 'sharePdf';

interface PdfSender {
  /** Set from the tap until the system's dialog returns. */
  activeOutput?: PdfOutput;
  sendPdf: (output: PdfOutput) => void;
}

export function usePdfOutput(createDocument: () => Promise<PrintDocument>): PdfSender {
  const { files, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const [activeOutput, setActiveOutput] = useState<PdfOutput>();

  function sendPdf(output: PdfOutput): void {
    setActiveOutput(output);
    void createDocument()
      .then((printDocument) => files[output](printDocument))
      .catch((error: unknown) => {
        crashReporter.reportError(error);
        dispatch(showToast("Couldn't make the PDF. Free up some space and try again."));
      })
      .finally(() => setActiveOutput(undefined));
  }

  return { activeOutput, sendPdf };
}
