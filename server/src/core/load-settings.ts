import { existsSync } from 'node:fs';
import { parseSettings, type Settings } from './settings.js';

/** Reads the process environment. Variables that it lacks come from `.env`, if that file exists. */
export function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  return parseSettings(process.env);
}
