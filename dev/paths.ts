import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
