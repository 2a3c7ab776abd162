import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { TestServer } from './test-server.js';

export function createJpeg({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
}

export async function listStoredFiles(server: TestServer) {
  const paths = await readdir(server.dependencies.config.STORAGE_DIRECTORY, { recursive: true });
  return paths.filter((path) => path.endsWith('.jpg'));
}
