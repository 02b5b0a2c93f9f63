import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const GEODATA_DIRECTORY = path.join(
  import.meta.dirname,
  '../.cache/geodata',
);

export function readGeodata(fileName) {
  return JSON.parse(readFileSync(path.join(GEODATA_DIRECTORY, fileName)));
}

/** Replaces the file atomically, so a concurrent reader never sees a partial write. */
export function writeGeodata(fileName, value) {
  const filePath = path.join(GEODATA_DIRECTORY, fileName);
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(GEODATA_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(value));
  renameSync(temporaryPath, filePath);
}
