import type { Dependencies } from '../../dependencies.js';
import { createFieldError } from '../../http/errors.js';
import { maskSerial } from '../serials/serial.js';
import type { CertificateRecord, SerialRecord } from './queries.js';
import type { CheckQuery, CheckResult } from './schemas.js';

type WatchState = Pick<CheckResult, 'result' | 'watch' | 'theftReport'>;

/** An open theft report takes precedence over any registration. */
function getWatchState(
  { openReport, registeredWatch }: SerialRecord | CertificateRecord,
  serial: string,
): WatchState {
  const serialMasked = maskSerial(serial);
  if (openReport) {
    const { id, brand, model, stolenOn, region, reportedAt } = openReport;
    return {
      result: 'stolen',
      watch: { brand, model, serialMasked },
      theftReport: { id, stolenOn, region, reportedAt },
    };
  }
  if (registeredWatch) {
    const { brand, model } = registeredWatch;
    return { result: 'registered', watch: { brand, model, serialMasked }, theftReport: null };
  }
  return { result: 'no_record', watch: null, theftReport: null };
}

function buildResult(
  query: CheckResult['query'],
  state: WatchState,
  details: Partial<CheckResult> = {},
): CheckResult {
  return {
    result: state.result,
    checkedAt: new Date().toISOString(),
    query,
    watch: state.watch,
    theftReport: state.theftReport,
    certificate: null,
    stolenSubject: null,
    isSerialMatch: null,
    hasSimilarStolenSerial: false,
    isBrandUnlisted: false,
    brandSuggestions: [],
    ...details,
  };
}

async function checkSerial(
  { brandCatalog, checkLoaders }: Dependencies,
  brandName: string,
  serial: string,
): Promise<CheckResult> {
  const brand = brandCatalog.resolveBrand(brandName);
  const record = await checkLoaders.serials.load({ brandKey: brand.key, serial });
  const state = getWatchState(record, serial);
  return buildResult({ brand: brand.name, serialMasked: maskSerial(serial), code: null }, state, {
    hasSimilarStolenSerial: state.result === 'no_record' && record.hasSimilarStolenSerial,
    isBrandUnlisted: !brand.isListed,
    brandSuggestions: brand.isListed ? [] : brandCatalog.suggestBrands(brand.key),
  });
}

/** A certificate that is shown with a different watch never gives `registered`. */
function resolveMismatch(
  certificateState: WatchState,
  serialState: WatchState,
): { state: WatchState; stolenSubject: CheckResult['stolenSubject'] } {
  const isCertificateStolen = certificateState.result === 'stolen';
  if (serialState.result === 'stolen') {
    return { state: serialState, stolenSubject: isCertificateStolen ? 'both' : 'serial' };
  }
  if (isCertificateStolen) return { state: certificateState, stolenSubject: 'certificate' };
  return { state: { ...certificateState, result: 'no_record' }, stolenSubject: null };
}

async function checkCertificate(
  { checkLoaders }: Dependencies,
  code: string,
  serial: string | undefined,
): Promise<CheckResult> {
  const record = await checkLoaders.certificates.load(code);
  const query = {
    brand: record?.brand ?? null,
    serialMasked: serial ? maskSerial(serial) : null,
    code,
  };
  if (record === null)
    return buildResult(query, { result: 'no_record', watch: null, theftReport: null });

  const certificate = { code, issuedAt: record.issuedAt, revoked: record.revoked };
  const certificateState = getWatchState(record, record.serial);
  if (serial === undefined) return buildResult(query, certificateState, { certificate });
  if (serial === record.serial)
    return buildResult(query, certificateState, { certificate, isSerialMatch: true });

  const serialRecord = await checkLoaders.serials.load({ brandKey: record.brandKey, serial });
  const { state, stolenSubject } = resolveMismatch(
    certificateState,
    getWatchState(serialRecord, serial),
  );
  return buildResult(query, state, {
    certificate,
    stolenSubject,
    isSerialMatch: false,
    hasSimilarStolenSerial: state.result === 'no_record' && serialRecord.hasSimilarStolenSerial,
  });
}

export function checkWatch(
  dependencies: Dependencies,
  { brand, serial, code }: CheckQuery,
): Promise<CheckResult> {
  // Ignoring `brand` here could answer "No record" for a stolen brand and serial.
  if (code !== undefined && brand !== undefined) {
    throw createFieldError('brand', 'Check by brand or by certificate code, not both.');
  }
  if (code !== undefined) return checkCertificate(dependencies, code, serial);
  if (serial === undefined)
    throw createFieldError('serial', 'Enter a serial number or a certificate code.');
  if (brand === undefined) throw createFieldError('brand', 'Choose the brand.');
  return checkSerial(dependencies, brand, serial);
}
