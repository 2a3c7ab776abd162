import { loadVariables, parseConfig, type Config, type Variables } from '../src/config.js';

/** The configuration of dev, test and benchmark commands, which fall back to `.env.example`. */
export function loadDevConfig(overrides: Variables = {}): Config {
  return parseConfig({ ...loadVariables(['.env', '.env.example']), ...overrides });
}
