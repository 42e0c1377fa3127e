import type { Handlers } from '../types';

export function createReportsHandlers(): Handlers<'reports'> {
  return {
    listRosterWarnings: () => [],
    exportInspectionPdf: () => new Blob(['%PDF-1.3']),
    exportInspectionCsv: () => 'Date,Checklist,Due,Status\r\n',
  };
}
