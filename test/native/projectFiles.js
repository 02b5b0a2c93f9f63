import fs from 'node:fs';
import path from 'node:path';

export function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(__dirname, '../..', relativePath), 'utf8');
}
