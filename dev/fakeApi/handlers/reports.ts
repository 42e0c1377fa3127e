import type { FakeState } from '../state';
import type { Handlers } from '../types';

export function createReportsHandlers(state: FakeState): Handlers<'reports'> {
  return {
    listRosterWarnings: () => [],
    exportInspectionPdf: () => new Blob(['%PDF-1.3']),
    exportInspectionCsv: () => 'Date,Checklist,Due,Status\r\n',
  };
}
