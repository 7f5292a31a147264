import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { SqliteService } from '@/lib/device/sqlite';
import { adaptSqlJsDatabase } from './sqlJsDatabase';

const SAVE_DELAY_MS = 1000;
let saveTimer: number | undefined;

/** Runs in memory, and saves the database file to the browser's Cache Storage so that it survives a reload. */
export const browserSqlite: SqliteService = {
  async openDatabase(name) {
    const [sqlJs, cache] = await Promise.all([initSqlJs({ locateFile: () => wasmUrl }), caches.open(name)]);
    const savedFile = await cache.match('/file');
    const database = new sqlJs.Database(savedFile && new Uint8Array(await savedFile.arrayBuffer()));
    return adaptSqlJsDatabase(database, () => {
      clearTimeout(saveTimer);
      saveTimer = window.setTimeout(
        () => void cache.put('/file', new Response(new Uint8Array(database.export()))),
        SAVE_DELAY_MS,
      );
    });
  },
  async deleteDatabase(name) {
    clearTimeout(saveTimer);
    await caches.delete(name);
  },
};
