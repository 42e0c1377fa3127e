import type { AxiosResponse } from 'axios';

import { useDeviceServices } from '@/device/useDeviceServices';
import { hasDecimalComma } from '@/lib/numbers';

import type { CsvFormat } from './generated';
import { useApiMutation } from './useApiMutation';

const DOWNLOAD_OPTIONS = { responseType: 'arraybuffer', timeout: 120_000 } as const;

export type Download = (options: typeof DOWNLOAD_OPTIONS) => Promise<AxiosResponse<unknown>>;

function getFileName(contentDisposition: string): string {
  return /filename="?([^";/]+)/.exec(contentDisposition)?.[1] ?? 'shiftbell-export';
}

/** Spreadsheet programs expect semicolons between values where the decimal separator is a comma. */
export function getCsvFormat(): CsvFormat {
  return hasDecimalComma() ? 'semicolon' : 'comma';
}

/**
 * Downloads a file and opens the share sheet with it, under the name that the server gives it.
 *
 * @example shareExport.mutate((options) => exportTimesheets({ ...options, query }));
 */
export function useShareExport() {
  const { files } = useDeviceServices();
  return useApiMutation({
    async mutationFn(download: Download) {
      const { data, headers } = await download(DOWNLOAD_OPTIONS);
      await files.shareFile({
        name: getFileName(String(headers['content-disposition'])),
        mimeType: String(headers['content-type']).replace(/;.*/, ''),
        content: new Uint8Array(data as ArrayBuffer),
      });
    },
  });
}
