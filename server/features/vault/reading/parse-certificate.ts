import {
  type CertificateReading,
  isClearanceCertificate,
} from '@tender-finder/domain/vault';
import { normalizeText } from './normalize-text';
import { readDates } from './read-dates';
import { readHolder } from './read-holder';
import { readIssuer } from './read-issuer';
import { isNotValidForTenders, readResult } from './read-result';
import { readType } from './read-type';

export function parseCertificate(
  text: string,
  companyCnpj: string,
): CertificateReading {
  const normalizedText = normalizeText(text);
  const type = readType(normalizedText);
  const hasResult = type
    ? isClearanceCertificate(type)
    : /^.{0,400}certidao/.test(normalizedText);
  return {
    type,
    issuer: type && readIssuer(type, text, normalizedText),
    result: hasResult ? readResult(normalizedText) : null,
    notValidForTenders: isNotValidForTenders(normalizedText),
    ...readDates(normalizedText),
    ...readHolder(normalizedText, companyCnpj),
  };
}
