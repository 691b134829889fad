import { localDay } from '@doubles/rules';
import { exportFileName } from '@doubles/rules/src/spreadsheet/files.js';
import { getExport } from '../../services/api/imports';
import { offerFile } from '../../services/device/localFile';
import { useAction } from '../useAction';
import { useGroup } from '../useGroup';

const MEDIA_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** `{ run, runAsync, isBusy }`, to download or share the active group's history as "xlsx" or "csv". */
export function useExport() {
  const group = useGroup();
  async function runAsync(format) {
    const name = exportFileName(group.name, localDay(new Date()), format);
    await offerFile(name, await getExport(group.id, format), MEDIA_TYPES[format]);
  }
  return { ...useAction('Couldn’t export the history', runAsync), runAsync };
}
