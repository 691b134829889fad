// The forked process, and the only place where the spreadsheet libraries are loaded.
import { ImportRefusal, findNearNames, readSheets } from '@doubles/rules/src/spreadsheet/index.js';

const isZip = (bytes) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

const JOBS = {
  async read({ bytes, options, players }) {
    const { readGrids } = await import(isZip(bytes) ? './workbookReader.js' : './textReader.js');
    const reading = readSheets(await readGrids(bytes), options);
    return { ...reading, near: players && findNearNames(reading, players) };
  },

  async write({ format, history }) {
    const { write } = await import(format === 'csv' ? './textWriter.js' : './workbookWriter.js');
    return write(history);
  },
};

async function answer({ name, input }) {
  try {
    return { result: await JOBS[name](input) };
  } catch (error) {
    if (!(error instanceof ImportRefusal)) return { fault: error };
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  }
}

process.on('message', async (job) => process.send(await answer(job)));
